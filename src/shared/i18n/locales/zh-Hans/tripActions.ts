import type { Translation } from '../../translation';
import type { tripActions as source } from '../en/tripActions';

export const tripActions: Translation<typeof source> = {
  name: {
    label: '行程名称',
    oneWay: '{{origin}}到{{destination}}',
    roundTrip: '往返{{destination}}',
    required: '请为行程命名',
    tooLong: '最多 {{max}} 个字符',
  },
  save: {
    title: '保存行程',
    message: '路线和电量估算离线时也能查看。',
    outdatedMessage: '行程在规划后有改动。重新规划后即可离线查看估算。',
    update: '更新“{{name}}”',
    asNew: '另存为新行程',
    saved: '行程已保存',
    updated: '行程已更新',
  },
  rename: {
    title: '重命名行程',
    renamed: '行程已重命名',
  },
  delete: {
    action: '删除行程',
    title: '删除“{{name}}”？',
    message: '该行程及其保存的结果将被删除，且无法撤销。',
    deleted: '行程已删除',
  },
  chargeTarget: {
    title: '在{{stop}}充电',
    message: '这里有插座吗？设置你离开时的电量。',
    target: '充电至',
    remove: '不在这里充电',
  },
};
