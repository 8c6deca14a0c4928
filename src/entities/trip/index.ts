export async function loadTrips(): Promise<void> {}
