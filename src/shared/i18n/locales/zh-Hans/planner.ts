import type { Translation } from '../../translation';
import type { planner as source } from '../en/planner';

export const planner: Translation<typeof source> = {
  plan: '规划路线',
  needsOrigin: '选择起点后即可规划',
  needsStop: '添加途经点后即可规划',
  emptyGarage: {
    title: '添加车辆',
    message: '电量估算取决于你的车辆。',
    openGarage: '打开车库',
  },
  vehicle: {
    change: '更换车辆：{{name}}',
    choose: '选择车辆',
    figures: '{{capacity}} · 约 {{range}}',
    deletedTitle: '此行程的车辆已被删除',
    deletedMessage: '请选择其他车辆重新规划。',
  },
  newTrip: {
    action: '新行程',
    title: '开始新行程？',
    message: '未保存的途经点和更改将被清除。',
    confirm: '开始',
  },
  origin: {
    choose: '选择起点',
    label: '起点：{{place}}',
    locate: '从我的位置出发',
    locating: '正在定位…',
  },
  stop: {
    label: '途经点 {{number}}：{{place}}',
    add: '添加途经点',
    addReturn: '添加返程',
    remove: '移除{{place}}',
    reorder: '调整{{place}}的顺序',
    moveUp: '上移',
    moveDown: '下移',
    reordered: '顺序已更改，请重新规划。',
    chargeTarget: '充至 {{target}}',
  },
  chips: {
    startCharge: '出发电量 {{value}}',
    reserve: '预留 {{value}}',
    autoCharge: '自动充电',
    noMotorways: '不走高速',
    allOptions: '行程选项',
  },
  options: {
    alwaysAvoidsMotorways: '此车辆始终避开高速公路',
    autoCharge: '添加充电停靠点',
    autoChargeHint: '在电量将低于预留电量时',
    skippedChargers_other: '已跳过 {{count}} 个充电站',
    resetChargers: '重置',
  },
  departure: {
    title: '出发时间',
    now: '现在',
    hint: '或选择一个时间，将按该时段的天气预报估算。',
    dayAndTime: '{{day}} {{time}}',
  },
  stopCharging: {
    title: '在途经点充电',
    hint: '你可以在哪里充电？公司的插座即可。',
  },
  result: {
    title: '前往{{place}}',
    editedTrip: '{{name}}（已修改）',
    summary: '{{distance}} · {{day}}规划',
    outdated: '已过期',
    notPlanned: '规划后即可查看每个途经点的电量',
    showEarlier: '查看之前的结果',
  },
};
