import type { Translation } from '../../translation';
import type { savedTrips as source } from '../en/savedTrips';

export const savedTrips: Translation<typeof source> = {
  arrives: '到达时 {{charge}}',
  dropsTo: '途中降至 {{charge}}',
  outdated: '需更新',
  vehicleDeleted: '需另选车辆',
  notPlanned: '待规划',
  actions: '{{name}}的操作',
  replaceDraft: {
    title: '打开“{{name}}”？',
    message: '“规划”中未保存的途经点将被替换。',
    confirm: '打开行程',
  },
  empty: {
    title: '还没有保存的行程',
    message: '保存行程后，离线也能查看途经点和电量估算。',
    action: '规划行程',
  },
};
