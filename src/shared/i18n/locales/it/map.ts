import type { Translation } from '../../translation';
import type { map as source } from '../en/map';

export const map: Translation<typeof source> = {
  origin: 'Partenza sulla mappa: {{name}}',
  stop: 'Tappa {{number}} sulla mappa: {{name}}',
  charge: 'Sosta di ricarica sulla mappa: {{name}}',
  reserve: {
    caption: 'Riserva',
    label: 'In riserva dopo {{distance}}',
  },
  empty: {
    caption: 'Batteria scarica',
    label: 'Batteria scarica dopo {{distance}}',
  },
  cursor: 'Posizione dopo {{distance}}',
  showRoute: 'Mostra il percorso {{number}}',
  showTrip: 'Mostra tutto il viaggio',
  resizeSheet: 'Espandi o riduci il pannello',
};
