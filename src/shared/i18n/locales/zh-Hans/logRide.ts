import type { Translation } from '../../translation';
import type { logRide as source } from '../en/logRide';

export const logRide: Translation<typeof source> = {
  title: '记录骑行',
  heading: '实际骑行情况如何？',
  intro: '输入仪表盘显示的电量，让 {{vehicle}} 的估算更贴近你的骑行习惯。',
  stopTitle: '你从 {{origin}} 骑到',
  stopEstimate: '{{distance}} · 预计 {{arrival}}',
  laterStops: '无法记录充电之后的途经点。',
  chargeTitle: '仪表盘电量',
  fields: {
    startChargePct: '出发时',
    actualArrivalPct: '到达时',
  },
  errors: {
    range: '请输入 {{min}} 到 {{max}} 之间的数字',
    aboveStart: '不能高于出发电量',
  },
  compare: '与估算对比',
  understood: '知道了',
  unchanged: '未做任何更改',
  declined: {
    usageTooLow: {
      title: '这次骑行太短，无法参考',
      message: '耗电不足 {{minUsage}}，仪表盘的取整误差会影响结果。请记录更长的骑行。',
    },
    outOfRange: {
      title: '这些数值与本次骑行不符',
      message: '算出的能耗超出 {{min}}–{{max}}。请检查途经点和两个电量值。',
    },
    alreadyAccurate: {
      title: '估算很准确',
      message: '车辆数据已与本次骑行相符，无需更改。',
    },
  },
  proposal: {
    title: '更新 {{vehicle}}？',
    message: '扣除坡度和天气影响后，本次能耗为 {{measured}}。单次骑行可能有偏差，因此只调整一半。',
    consumption: '能耗',
    highwayConsumption: '高速能耗',
    change: '{{label}}：从 {{current}} 改为 {{proposed}}',
    confirm: '更新',
    updated: '{{vehicle}} 已更新',
  },
  noVehicle: {
    action: '打开规划',
    title: '此行程的车辆已被删除',
    message: '请先用车库中的车辆规划行程，再记录骑行。',
  },
};
