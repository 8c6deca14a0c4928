import type { Translation } from '../../translation';
import type { map as source } from '../en/map';

export const map: Translation<typeof source> = {
  origin: '地图上的起点：{{name}}',
  stop: '地图上的途经点 {{number}}：{{name}}',
  charge: '地图上的充电停靠点：{{name}}',
  reserve: {
    caption: '预留电量',
    label: '行驶 {{distance}} 后降至预留电量',
  },
  empty: {
    caption: '电量耗尽',
    label: '行驶 {{distance}} 后电量耗尽',
  },
  cursor: '行驶 {{distance}} 后的位置',
  showRoute: '显示路线 {{number}}',
  showTrip: '显示整个行程',
  resizeSheet: '展开或收起面板',
};
