import type { Translation } from '../../translation';
import type { savedTrips as source } from '../en/savedTrips';

export const savedTrips: Translation<typeof source> = {
  arrives: 'Ankunft mit {{charge}}',
  dropsTo: 'Sinkt auf {{charge}}',
  outdated: 'Veraltet',
  vehicleDeleted: 'Fahrzeug fehlt',
  notPlanned: 'Bereit zum Planen',
  actions: 'Aktionen für {{name}}',
  empty: {
    title: 'Noch keine Touren',
    message:
      'Speichere eine Route, und du findest Stopps und Akkuschätzung hier, auch ohne Verbindung.',
    action: 'Tour planen',
  },
};
