import type { Translation } from '../../translation';
import type { results as source } from '../en/results';

export const results: Translation<typeof source> = {
  loading: {
    routing: 'Recherche d’itinéraires…',
    conditions: 'Analyse du relief et de la météo…',
    charging: 'Choix des arrêts de recharge…',
    progress: '{{step}} sur {{total}}',
  },
  tabLabel:
    'Itinéraire {{number}} : {{duration}}, {{distance}}, {{arrival}} à l’arrivée, {{status}}',
  noAlternative: 'Aucune alternative',
  gaugeLabel: 'Batterie à l’arrivée {{arrival}}, réserve {{reserve}}',
  arriveIn: 'Arrivée à {{destination}}',
  runsOut: {
    metric: 'Batterie vide au km {{distance}}',
    imperial: 'Batterie vide au mile {{distance}}',
  },
  ridingOnly: '{{riding}} de route · sans recharge',
  ridingAndCharging_one: '{{riding}} de route · {{charging}} de recharge, {{count}} arrêt',
  ridingAndCharging_other: '{{riding}} de route · {{charging}} de recharge, {{count}} arrêts',
  statistics: {
    distance: 'Distance',
    energy: 'Énergie',
    climb: 'Montée',
    descent: 'Descente',
  },
  chart: {
    title: 'Batterie et altitude',
    summary:
      'Graphique : sur {{distance}}, la batterie passe de {{start}} à {{end}}. Charge minimale {{lowest}}, point culminant {{peak}}.',
  },
  batteryChip: 'Départ {{charge}}',
  batteryChipHint: 'Règle la charge au départ et la réserve',
  saveTrip: 'Enregistrer',
  saved: 'Enregistré',
  selectRoute: 'Choisir l’itinéraire',
};
