import type { Translation } from '../../translation';
import type { about as source } from '../en/about';

export const about: Translation<typeof source> = {
  estimates: {
    title: '估算原理',
    intro: 'Arrivolt 会计算行程中每一段的能耗，并据此得出到达每一站时的剩余电量。',
    factors: '计算因素',
    distance: {
      title: '距离',
      message: '以车辆能耗乘以距离为基础。乘坐渡轮不耗电。',
    },
    hills: {
      title: '坡度',
      message: '总质量越大，爬坡越耗电。下坡只能回收一小部分。',
    },
    cold: {
      title: '低温',
      message: '低于 {{temperature}} 时，越冷能耗越高，最多增加 {{increase}}。',
    },
    wind: {
      title: '风',
      message: '逆风最多增加 {{increase}}，顺风最多节省 {{decrease}}。没有天气预报时不计低温和风。',
    },
    speed: {
      title: '快速路',
      message: '如果填写了 {{highwaySpeed}} 时的能耗，超过 {{baseSpeed}} 后能耗会随车速上升。',
    },
    charging: {
      title: '充电停靠点',
      message: '自动添加的停靠点会充至 {{target}}，时长取决于你的充电功率。',
    },
    statusTitle: '状态含义',
    status: {
      ok: '到达每一站时电量都不低于预留电量。',
      belowReserve: '可以到达，但至少有一站的电量低于预留电量。',
      unreachable: '电量会在到达某一站之前耗尽。',
    },
    accuracy: '准确度',
    limits: {
      title: '估算仅供参考',
      message:
        '车速、气温、风、海拔、骑行习惯、载重、交通和电池状况都会影响实际能耗。出发前请确认续航、道路通行和充电条件。',
    },
    calibration: {
      title: '让估算更准',
      message: '骑行后记录实际到达电量，Arrivolt 会建议更符合你骑行习惯的能耗值。',
    },
  },
  sources: {
    title: '数据来源',
    intro: 'Arrivolt 使用开放数据进行规划。数据可能不完整或已过时，请始终以道路标志为准。',
    routeData: '沿途数据',
    roads: {
      title: '道路、地点和充电站',
      message: '© OpenStreetMap 贡献者，采用开放数据库许可（ODbL）。',
    },
    weather: {
      title: '天气',
      message: '天气数据来自 Open-Meteo.com，采用 CC BY 4.0 许可，按路段取平均值。',
    },
    elevation: {
      title: '海拔',
      message: '来自开放地形模型，并沿道路做了平滑处理。',
    },
    map: {
      title: '地图',
      message: 'Google 地图仅用于显示底图，不提供搜索和路线。',
    },
    appData: '应用内数据',
    catalog: {
      title: '车型库',
      message: '均为典型值，大多由公开数据推算，未与厂商的参数表核对，请对照你的车辆确认。',
    },
    translations: {
      title: '翻译',
      message: '译文由机器生成，可能存在错误。',
    },
    linkFailed: '无法打开链接',
  },
};
