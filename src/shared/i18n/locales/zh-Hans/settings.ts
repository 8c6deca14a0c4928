import type { Translation } from '../../translation';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {
  accountHint: '登录即可同步，也可以不登录。',
  general: '通用',
  language: '语言',
  units: '单位',
  unitSystems: {
    metric: '公制',
    imperial: '英制',
  },
  newTrips: '新行程',
  defaultReserve: '默认预留电量',
  about: '关于',
};
