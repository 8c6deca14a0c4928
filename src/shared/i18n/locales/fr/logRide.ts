import type { Translation } from '../../translation';
import type { logRide as source } from '../en/logRide';

export const logRide: Translation<typeof source> = {
  title: 'Noter la sortie',
  heading: 'Et dans la réalité ?',
  intro:
    'Saisissez les valeurs du tableau de bord pour adapter les estimations de {{vehicle}} à votre conduite.',
  stopTitle: 'Vous avez roulé de {{origin}} à',
  stopEstimate: '{{distance}} · estimation {{arrival}}',
  laterStops: 'Les étapes après une recharge ne peuvent pas être notées.',
  chargeTitle: 'Batterie au tableau de bord',
  fields: {
    startChargePct: 'Au départ',
    actualArrivalPct: 'À l’arrivée',
  },
  errors: {
    range: 'Saisissez un nombre de {{min}} à {{max}}',
    aboveStart: 'Ne peut pas dépasser la charge au départ',
  },
  compare: 'Comparer à l’estimation',
  understood: 'Compris',
  unchanged: 'Rien n’a été modifié',
  declined: {
    usageTooLow: {
      title: 'Cette sortie est trop courte',
      message:
        'Elle a utilisé moins de {{minUsage}} de la batterie : l’arrondi de l’affichage fausserait le résultat. Notez une sortie plus longue.',
    },
    outOfRange: {
      title: 'Ces valeurs ne correspondent pas',
      message:
        'La consommation sortirait de la plage {{min}}–{{max}}. Vérifiez l’étape et les deux charges.',
    },
    alreadyAccurate: {
      title: 'L’estimation était juste',
      message: 'Les valeurs du véhicule correspondent déjà à cette sortie : rien à changer.',
    },
  },
  proposal: {
    title: 'Mettre à jour {{vehicle}} ?',
    message:
      'Hors relief et météo, cette sortie donne {{measured}}. Une seule sortie peut tromper : les valeurs font donc la moitié du chemin.',
    consumption: 'Consommation',
    highwayConsumption: 'Sur voie rapide',
    change: '{{label}} : de {{current}} à {{proposed}}',
    confirm: 'Mettre à jour',
    updated: '{{vehicle}} : valeurs mises à jour',
  },
  noVehicle: {
    action: 'Ouvrir Itinéraire',
    title: 'Le véhicule de ce trajet a été supprimé',
    message: 'Planifiez le trajet avec un véhicule de votre garage, puis notez la sortie.',
  },
};
