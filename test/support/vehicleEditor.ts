import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { loadVehicles, vehicleCollection } from '@/entities/vehicle';

import { openTab, pressButton, renderApp } from './renderApp';

export const VALID_FIELDS = {
  Name: 'City runabout',
  'Usable capacity': '1.6',
  Consumption: '30',
  'Top speed': '45',
  'Total mass': '175',
};

export async function openNewVehicleEditor(options = {}) {
  await renderApp(options);
  await openTab('Garage');
  await pressButton('Add vehicle');
}

export async function openVehicleEditor(vehicle, options = {}) {
  await renderApp({ vehicles: [vehicle], ...options });
  await openTab('Garage');
  await pressButton(vehicle.name);
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEventAsync.changeText(screen.getByLabelText(label), text);
  }
}

/** Reads the vehicles back from storage. */
export async function readStoredVehicles() {
  await act(loadVehicles);
  return vehicleCollection.store.getState().records;
}
