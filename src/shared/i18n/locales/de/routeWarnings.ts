import type { Translation } from '../../translation';
import type { routeWarnings as source } from '../en/routeWarnings';

export const routeWarnings: Translation<typeof source> = {
  belowReserve: 'Ankunft mit {{arrival}}, Reserve {{reserve}}',
  outOfRange: {
    title: '{{stop}} ist außer Reichweite',
    shortfall: 'Es fehlen {{shortfall}}',
  },
  emptyOnClimb: {
    title: 'Akku könnte am Berg leer werden',
    message: 'Er ist nach {{distance}} leer, bevor er bergab wieder lädt.',
  },
  charging: {
    notFound: 'Keine Ladestation in der Nähe',
    connectorMismatch: 'Laden in der Nähe nur mit anderem Stecker: {{plugs}}',
    stopLimitExceeded: 'Mehr als {{maxStopCount}} Ladestopps nötig. Teile die Tour auf.',
    requestFailed: 'Suche nach Ladestopps fehlgeschlagen',
  },
  fixes: {
    raiseStartCharge: 'Mit {{charge}} starten',
    selectRoute: 'Machbare Route zeigen',
    addChargingStops: 'Ladestopps einplanen',
    updateChargingStops: 'Ladestopps neu planen',
    allowExcludedChargers: 'Alle Ladestationen zulassen',
    addAdapter: 'Ich habe einen Typ-2-Adapter',
  },
  outdated: {
    title: 'Diese Ergebnisse sind veraltet',
    message: 'Tour oder Fahrzeug wurden seitdem geändert.',
    planAgain: 'Neu planen',
  },
};
