import type { Translation } from '../../translation';
import type { routeWarnings as source } from '../en/routeWarnings';

export const routeWarnings: Translation<typeof source> = {
  belowReserve: '到达时电量 {{arrival}}，预留 {{reserve}}',
  outOfRange: {
    title: '{{stop}} 超出续航范围',
    shortfall: '电量还差 {{shortfall}}',
  },
  emptyOnClimb: {
    title: '电量可能在爬坡时耗尽',
    message: '骑行 {{distance}} 后电量耗尽，来不及靠下坡回充。',
  },
  charging: {
    notFound: '附近未找到充电站',
    connectorMismatch: '附近的充电站需要其他插头：{{plugs}}',
    stopLimitExceeded: '需要充电 {{maxStopCount}} 次以上，请拆分行程。',
    requestFailed: '无法查询充电站',
  },
  fixes: {
    raiseStartCharge: '充至 {{charge}} 再出发',
    selectRoute: '查看可行路线',
    addChargingStops: '添加充电停靠点',
    updateChargingStops: '更新充电停靠点',
    allowExcludedChargers: '恢复已跳过的充电站',
    addAdapter: '我带了 Type 2 转接头',
  },
  outdated: {
    title: '结果已过期',
    message: '行程或车辆已更改。',
    planAgain: '重新规划',
  },
};
