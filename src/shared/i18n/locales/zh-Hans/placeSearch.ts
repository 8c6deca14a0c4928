import type { Translation } from '../../translation';
import type { placeSearch as source } from '../en/placeSearch';

export const placeSearch: Translation<typeof source> = {
  placeholder: {
    origin: '从哪里出发？',
    stop: '去哪里？',
  },
  searching: '正在搜索',
  locating: '正在定位…',
  chooseOnMap: '地图选点',
  attribution: '© OpenStreetMap 贡献者',
  lookingUpName: '正在查找名称…',
  unnamedPoint: '未找到此位置的名称',
  firstUse: {
    title: '查找地点',
    message: '输入城镇、地址或商家名称，或粘贴坐标。',
  },
  offline: {
    title: '搜索需要网络连接',
    message: '你仍可使用当前位置或在地图上选点。',
  },
  recent: {
    title: '最近的地点',
    clear: '清除最近的地点',
    confirm: '全部清除',
    confirmTitle: '清除最近的地点？',
    confirmMessage: '行程中的途经点不受影响。',
  },
  noMatch: {
    title: '未找到地点',
    message: '请检查输入、加上城镇名称，或在地图上选点。',
  },
  error: {
    title: '搜索失败',
    message: '搜索服务没有响应，请检查网络连接。',
  },
  outOfRange: {
    title: '坐标无效',
    message: '纬度在前（−90 至 90），经度在后（−180 至 180）。',
  },
  picker: {
    hint: '移动地图以放置图钉',
    confirm: '使用此地点',
    emptyTitle: '尚未选择地点',
    emptyMessage: '拖动地图，双指缩放。',
  },
};
