export { ModelCatalogPage } from './ui/catalog/ModelCatalogPage';
export { VehicleEditorPage } from './ui/editor/VehicleEditorPage';
