import type { Translation } from '../../translation';
import type { savedTrips as source } from '../en/savedTrips';

export const savedTrips: Translation<typeof source> = {
  arrives: '到达时 {{charge}}',
  dropsTo: '途中降至 {{charge}}',
  outdated: '已过时',
  vehicleDeleted: '需另选车辆',
  notPlanned: '待规划',
  actions: '{{name}}的操作',
  empty: {
    title: '还没有保存的行程',
    message: '保存喜欢的路线，即使没有网络，也能在这里查看途经点和电量估算。',
    action: '规划行程',
  },
};
