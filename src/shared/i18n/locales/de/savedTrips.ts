import type { Translation } from '../../translation';
import type { savedTrips as source } from '../en/savedTrips';

export const savedTrips: Translation<typeof source> = {
  arrives: 'Ankunft mit {{charge}}',
  dropsTo: 'Sinkt auf {{charge}}',
  outdated: 'Veraltet',
  vehicleDeleted: 'Fahrzeug fehlt',
  notPlanned: 'Bereit zum Planen',
  actions: 'Aktionen für {{name}}',
  replaceDraft: {
    title: '„{{name}}“ öffnen?',
    message: 'Die Tour ersetzt die nicht gespeicherten Stopps im Planer.',
    confirm: 'Öffnen',
  },
  empty: {
    title: 'Noch keine Touren',
    message: 'Speichere eine Tour, und du findest Stopps und Akkuschätzung hier, auch offline.',
    action: 'Tour planen',
  },
};
