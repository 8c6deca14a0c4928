export const ModelCatalogPage = (): null => null;
export const VehicleEditorPage = (): null => null;
