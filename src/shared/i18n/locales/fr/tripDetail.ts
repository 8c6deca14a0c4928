import type { Translation } from '../../translation';
import type { tripDetail as source } from '../en/tripDetail';

export const tripDetail: Translation<typeof source> = {
  title: 'Détail du trajet',
  totalTime: 'Durée totale',
  saveChanges: 'Mettre à jour',
  leave: 'Départ {{time}}',
  arrive: 'Arrivée {{time}}',
  dayAndTime: '{{day}}, {{time}}',
  pastDeparture: {
    title: 'Horaires et météo ne sont plus à jour',
    message: 'Départ prévu : {{day}}, {{time}}',
  },
  waypoints: {
    origin: 'Départ : {{place}}, batterie {{charge}}',
    stop: 'Étape {{number}} : {{place}}, batterie {{charge}}',
    charge: 'Arrêt de recharge : {{place}}, batterie {{charge}}',
  },
  legLabel:
    '{{distance}} en {{duration}}, avec {{energy}} consommés et {{climb}} de montée. {{weather}}',
  charging: {
    chargeTo: 'Recharger à {{target}}',
    justEnough: 'Juste assez : {{target}}',
    notNeeded: 'Repartir sans recharger',
    unknownPlug: 'Prise inconnue',
    dwell: 'Temps de recharge',
    finished: 'Fin de recharge {{time}}',
    chargeHere: 'Recharger ici',
    changeTarget: 'Modifier ou retirer',
    useAnother: 'Choisir une autre borne',
    useAnotherOffline: 'Passez en ligne pour changer de borne',
  },
  timeline: 'Déroulé',
  keepRoute: 'Garder cet itinéraire',
  disclaimer:
    'Estimations indicatives : vitesse, température, vent, relief, conduite, chargement, trafic et état de la batterie comptent. Vérifiez autonomie, accès aux routes et recharge avant de partir.',
  export: {
    action: 'Exporter',
    failed: 'Impossible d’exporter l’itinéraire. Réessayez.',
  },
};
