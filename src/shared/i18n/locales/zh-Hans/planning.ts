import type { Translation } from '../../translation';
import type { planning as source } from '../en/planning';

export const planning: Translation<typeof source> = {
  startCharge: '出发电量',
  reserve: '预留电量',
  avoidMotorways: '避开高速公路',
  currentLocation: '当前位置',
  waypointError: {
    repeatedWaypoint: '同一地点不能连续出现两次。',
    tooManyStops: '一个行程最多可有 10 个途经点。',
  },
  location: {
    openSettings: '打开系统设置',
    denied: {
      title: '未开启定位权限',
      message: '请搜索地点，或在系统设置中允许定位。',
    },
    unavailable: {
      title: '无法获取你的位置',
      message: '请确认定位服务已开启，或搜索地点。',
    },
  },
  error: {
    title: '无法规划路线',
    timeout: '路线服务响应超时。',
    networkError: '无法连接路线服务，请检查网络。',
    rateLimited: '规划过于频繁，请一分钟后再试。',
    serviceError: '路线服务出现问题，请稍后再试。',
    noRoute: '从{{from}}到{{to}}没有你的车辆可通行的道路。',
    routeTooLong: '{{from}}到{{to}}之间的行程过长，请拆分成较短的路段。',
    noRoadNearby: '{{place}}离道路太远，请选择靠近道路的地点。',
  },
};
