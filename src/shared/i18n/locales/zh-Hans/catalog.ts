import type { Translation } from '../../translation';
import type { catalog as source } from '../en/catalog';

export const catalog: Translation<typeof source> = {
  title: '选择车型',
  search: '搜索品牌或车型',
  filters: {
    all: '全部',
    scooter: '踏板车',
    motorcycle: '摩托车',
  },
  modelLabel: '{{name}}，{{figures}}，典型续航 {{range}}',
  footnote: '续航等数据均为典型值，选择车型后可以修改。',
  noMatch: {
    title: '没有匹配的车型',
    message: '请检查拼写和筛选条件，或自行输入车辆参数。',
    action: '输入参数',
  },
};
