export async function loadVehicles(): Promise<void> {}
