import type { Translation } from '../../translation';
import type { garage as source } from '../en/garage';

export const garage: Translation<typeof source> = {
  add: '添加',
  empty: {
    title: '添加你的第一辆车',
    message: '选择你的踏板车或摩托车，看看能骑多远。',
    action: '添加车辆',
  },
  customModel: {
    scooter: '自定义踏板车',
    motorcycle: '自定义摩托车',
  },
  activeModel: '当前 · {{model}}',
  capacity: '电池容量',
  editHint: '打开并编辑车辆',
  activate: '将{{name}}设为当前车辆',
  isActive: '“{{name}}”是你的当前车辆',
  menu: {
    open: '{{name}}的操作',
    activate: '设为当前车辆',
    edit: '编辑',
  },
  deletion: {
    title: '删除“{{name}}”？',
    nextVehicle: '“{{name}}”将成为你的当前车辆。',
    lastVehicle: '删除后需要先添加车辆才能继续规划。',
    trips_other: '{{count}} 个已保存的行程需要另选车辆。',
    permanent: '此操作无法撤销。',
    done: '车辆已删除',
  },
  firstTrip: {
    title: '可以出发了',
    message: '输入途经点，查看到达每一站时的剩余电量。',
    action: '规划行程',
  },
};
