import { openTab, tapButton } from '../e2e/support/app';
import { createDailyScooter, createTrip } from '../factories/demoTrip';
import { createVehicle } from '../factories/vehicle';
import { defineScenario } from './support/variants';

const VEHICLES = [
  createDailyScooter(),
  createVehicle({
    id: 'vehicle-2',
    name: 'Weekend bike',
    type: 'motorcycle',
    catalogModelId: 'zero-sr-f-zf14-4',
    capacityKwh: 12.6,
    consumptionWhKm: 69,
    highwayConsumptionWhKm: 97,
    topSpeedKmh: 200,
    massKg: 300,
    motorwayAllowed: true,
    isActive: false,
  }),
  createVehicle({
    id: 'vehicle-3',
    name: 'The old city runabout at the lake house',
    capacityKwh: 1.6,
    consumptionWhKm: 30,
    isActive: false,
  }),
];

defineScenario('first vehicle', async ({ page, t, launchApp, captureScreen }) => {
  await launchApp();
  await openTab(page, t('common.tabs.Garage'));
  await captureScreen('garage-empty');

  await tapButton(page, t('garage.empty.action'));
  await captureScreen('vehicle-editor-new');
  await page.getByLabel(t('vehicleEditor.capacity'), { exact: true }).fill('0.1');
  await page.getByLabel(t('vehicleEditor.consumption'), { exact: true }).fill('30');
  await page.getByLabel(t('vehicle.topSpeed'), { exact: true }).fill('45');
  await tapButton(page, t('common.save'));
  await captureScreen('vehicle-editor-errors');
  await tapButton(page, t('common.close'));
  await captureScreen('vehicle-editor-discard');
  await tapButton(page, t('common.discard.cancel'));

  await page.getByText(t('vehicleEditor.model.customHint')).tap();
  await captureScreen('catalog-all');
  await page.getByRole('searchbox').fill('tesla');
  await captureScreen('catalog-no-match');
  await page.getByRole('searchbox').fill('zero sr');
  await captureScreen('catalog-search');
  await page.getByText('SR/F ZF14.4').tap();
  await captureScreen('vehicle-editor-prefilled');

  await page.getByText(t('vehicleEditor.charging.title'), { exact: true }).tap();
  await captureScreen('vehicle-editor-charging');
  await tapButton(page, t('common.save'));
  await captureScreen('garage-first-vehicle');
});

defineScenario('garage', async ({ page, t, launchApp, captureScreen }) => {
  await launchApp({ vehicles: VEHICLES, trips: [createTrip(), createTrip({ id: 'trip-2' })] });
  await openTab(page, t('common.tabs.Garage'));
  await captureScreen('garage-list');

  await tapButton(page, t('garage.menu.open', { name: 'Daily scooter' }));
  await captureScreen('garage-menu');
  await tapButton(page, t('common.delete'));
  await captureScreen('garage-delete');
  await tapButton(page, t('common.cancel'));

  await openTab(page, t('common.tabs.Settings'));
  await page.getByRole('radio', { name: t('settings.unitSystems.imperial') }).tap();
  await openTab(page, t('common.tabs.Garage'));
  await page.getByText('Weekend bike').tap();
  await captureScreen('vehicle-editor-imperial');
});
