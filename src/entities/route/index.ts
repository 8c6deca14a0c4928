export { getCompactFractionDigits } from './model/distancePrecision';
export { STATUS_STYLES } from './model/statusStyles';
export { getStopNumber, getWaypointLabel } from './model/waypointLabel';
export { getWindText } from './model/windText';
export { BatteryIcon } from './ui/BatteryIcon';
export { DataAttribution } from './ui/DataAttribution';
export { StatusBadge } from './ui/StatusBadge';
export { WaypointBadge } from './ui/WaypointBadge';
