export { createWaypointMarkers } from './model/waypointMarkers';
export { MapSheet } from './ui/MapSheet';
export { RouteMap } from './ui/RouteMap';
export { SHEET_HANDLE_HEIGHT } from './ui/SheetHandle';
