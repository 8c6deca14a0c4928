export { selectNextVehicle } from './model/activeVehicle';
export {
  CATALOG_MODELS,
  type CatalogModel,
  findCatalogModel,
  getCatalogModelName,
} from './model/catalog';
export {
  activateVehicle,
  createVehicleId,
  deleteVehicle,
  getActiveVehicle,
  loadVehicles,
  saveVehicle,
  useActiveVehicle,
  useVehicle,
  useVehicles,
  vehicleCollection,
} from './model/vehicleStore';
export { ScooterShape } from './ui/ScooterShape';
export { VEHICLE_ICONS, VehicleIcon } from './ui/VehicleIcon';
