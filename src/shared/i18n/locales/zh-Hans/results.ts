import type { Translation } from '../../translation';
import type { results as source } from '../en/results';

export const results: Translation<typeof source> = {
  loading: {
    routing: '正在查找路线…',
    conditions: '正在查询坡度和天气…',
    charging: '正在选择充电停靠点…',
    progress: '{{step}} / {{total}}',
  },
  tabLabel: '路线 {{number}}：{{duration}}，{{distance}}，到达时电量 {{arrival}}，{{status}}',
  noAlternative: '暂无备选路线',
  gaugeLabel: '到达时电量 {{arrival}}，预留电量 {{reserve}}',
  arriveIn: '到达 {{destination}}',
  runsOut: {
    metric: '电量在 {{distance}} 公里处耗尽',
    imperial: '电量在 {{distance}} 英里处耗尽',
  },
  ridingOnly: '骑行 {{riding}} · 途中不充电',
  ridingAndCharging_other: '骑行 {{riding}} · 充电 {{count}} 次，{{charging}}',
  statistics: {
    distance: '距离',
    energy: '耗电',
    climb: '爬升',
    descent: '下降',
  },
  chart: {
    title: '电量与海拔',
    summary:
      '图表：全程 {{distance}}，电量从 {{start}} 变为 {{end}}。最低电量 {{lowest}}，最高海拔 {{peak}}。',
  },
  batteryChip: '出发 {{charge}}',
  batteryChipHint: '调整出发电量和预留电量',
  saveTrip: '保存行程',
  saved: '已保存',
  selectRoute: '选择路线',
};
