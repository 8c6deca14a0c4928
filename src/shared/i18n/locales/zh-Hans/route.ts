import type { Translation } from '../../translation';
import type { route as source } from '../en/route';

export const route: Translation<typeof source> = {
  status: {
    ok: '可以到达',
    belowReserve: '低于预留电量',
    unreachable: '无法到达',
  },
  unnamedCharger: '充电站',
  weatherUnavailable: '暂无天气数据',
  wind: {
    calm: '无风',
    headwind: '逆风 {{speed}}',
    tailwind: '顺风 {{speed}}',
    neutral: '风速 {{speed}}',
  },
  plannedAt: '规划于{{day}} {{time}}',
  attribution: '道路和充电站 © OpenStreetMap 贡献者。天气数据来自 Open-Meteo.com。',
};
