import type { Translation } from '../../translation';
import type { tripDetail as source } from '../en/tripDetail';

export const tripDetail: Translation<typeof source> = {
  title: '行程详情',
  totalTime: '总用时',
  saveChanges: '保存更改',
  leave: '{{time}} 出发',
  arrive: '{{time}} 到达',
  dayAndTime: '{{day}} {{time}}',
  pastDeparture: {
    title: '时间和天气信息已过期',
    message: '原定{{day}} {{time}} 出发。',
  },
  waypoints: {
    origin: '起点：{{place}}，电量 {{charge}}',
    stop: '途经点 {{number}}：{{place}}，电量 {{charge}}',
    charge: '充电停靠点：{{place}}，电量 {{charge}}',
  },
  legLabel: '骑行 {{distance}}，用时 {{duration}}，耗电 {{energy}}，爬升 {{climb}}。{{weather}}',
  charging: {
    chargeTo: '充至 {{target}}',
    justEnough: '刚好够用：{{target}}',
    notNeeded: '不充电，继续骑行',
    unknownPlug: '插头类型未知',
    dwell: '充电时间',
    finished: '{{time}} 充好',
    chargeHere: '在此充电',
    changeTarget: '更改或移除',
    useAnother: '换一个充电站',
    useAnotherOffline: '联网后可更换充电站',
  },
  timeline: '时间线',
  keepRoute: '保留此路线',
  disclaimer:
    '估算仅供参考：速度、气温、风、海拔、骑行风格、载重、路况和电池状况都会影响能耗。出发前请确认续航、道路通行和充电条件。',
  export: {
    action: '导出路线',
    failed: '无法导出路线，请重试。',
  },
};
