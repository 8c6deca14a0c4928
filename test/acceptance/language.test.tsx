import { screen } from '@testing-library/react-native';

import { createDailyScooter, createTrip } from '../factories/demoTrip';
import { selectOption } from '../support/controls';
import { listRenderedEnglishWords } from '../support/englishWords';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { createDraftEntries } from '../support/tripEntries';

/** Each row has a screen, the tab and buttons that lead to it, and one of its German strings. */
const SCREENS = [
  ['Planner', 'Planer', [], 'Stopp hinzufügen'],
  ['Place Search', 'Planer', ['Stopp hinzufügen'], 'Ort finden'],
  ['Map Picker', 'Planer', ['Stopp hinzufügen', 'Auf der Karte'], 'Diesen Ort wählen'],
  ['Route Results', 'Planer', ['Planen'], 'Akku und Höhe'],
  ['Trip Detail', 'Planer', ['Planen', 'Route wählen'], 'Exportieren'],
  ['Log Ride', 'Planer', ['Planen', 'Route wählen', 'Fahrt erfassen'], 'Bei der Ankunft'],
  ['Saved Trips', 'Touren', [], 'Bereit zum Planen'],
  ['Garage', 'Garage', [], 'Aktiv · Eigener Roller'],
  ['Vehicle Editor', 'Garage', ['Stadtroller', 'Laden'], 'Ladeleistung'],
  ['Model Catalog', 'Garage', ['Neu', 'Eigenes Modell'], 'Motorräder'],
  ['Settings', 'Optionen', [], 'Standardreserve'],
  ['Account', 'Optionen', ['Konto'], 'Deine Garage auf jedem Handy'],
  ['Password Reset', 'Optionen', ['Konto', 'Passwort vergessen?'], 'Link senden'],
  ['How Estimates Work', 'Optionen', ['So wird geschätzt'], 'Was der Status bedeutet'],
  ['Data Sources', 'Optionen', ['Datenquellen'], 'Fahrzeugkatalog'],
];

async function openSettings() {
  await renderApp({
    vehicles: [createDailyScooter({ name: 'Stadtroller' })],
    trips: [createTrip({ name: 'Gardasee' })],
    storageEntries: createDraftEntries({ autoCharge: true }),
  });
  await openTab('Settings');
}

it('check 10: English words are rendered before the switch', async () => {
  await openSettings();

  expect(listRenderedEnglishWords()).toContain('language');
});

it.each(SCREENS)('check 10: %s is in German', async (_name, tab, buttons, expectedText) => {
  await openSettings();
  await pressButton('Language');
  await selectOption('Deutsch');

  await openTab(tab);
  for (const button of buttons) await pressButton(button);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(listRenderedEnglishWords()).toEqual([]);
});

it.each([
  ['language', [], 'Wähle deine Sprache'],
  ['units', ['Weiter'], 'Wähle deine Einheiten'],
  ['location', ['Weiter', 'Weiter'], 'Jetzt nicht'],
])('check 10: the %s step of Onboarding is in German', async (_name, buttons, expectedText) => {
  await renderApp({ isOnboarded: false });
  await selectOption('Deutsch');

  for (const button of buttons) await pressButton(button);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(listRenderedEnglishWords()).toEqual([]);
});
