import type { Translation } from '../../translation';
import type { planning as source } from '../en/planning';

export const planning: Translation<typeof source> = {
  startCharge: 'Charge au départ',
  reserve: 'Réserve',
  avoidMotorways: 'Éviter les autoroutes',
  currentLocation: 'Position actuelle',
  waypointError: {
    repeatedWaypoint: 'Un même lieu ne peut pas figurer deux fois de suite.',
    tooManyStops: 'Un trajet peut compter jusqu’à 10 étapes.',
  },
  location: {
    openSettings: 'Ouvrir les réglages',
    denied: {
      title: 'Accès à la position désactivé',
      message: 'Recherchez le lieu ou autorisez l’accès dans les réglages du téléphone.',
    },
    unavailable: {
      title: 'Position introuvable',
      message: 'Vérifiez que la localisation est activée ou recherchez le lieu.',
    },
  },
  error: {
    title: 'Impossible de calculer l’itinéraire',
    timeout: 'Le service d’itinéraires a mis trop de temps à répondre.',
    networkError: 'Le service d’itinéraires est injoignable. Vérifiez votre connexion.',
    rateLimited: 'Trop de demandes en peu de temps. Réessayez dans une minute.',
    serviceError: 'Le service d’itinéraires rencontre un problème. Réessayez dans un instant.',
    noRoute: 'Aucune route ouverte à votre véhicule ne relie {{from}} à {{to}}.',
    routeTooLong:
      'Le trajet devient trop long entre {{from}} et {{to}}. Divisez-le en parties plus courtes.',
    noRoadNearby: '{{place}} est trop loin d’une route. Choisissez un lieu plus accessible.',
  },
};
