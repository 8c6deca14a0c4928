import type { Translation } from '../../translation';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  back: 'Retour',
  cancel: 'Annuler',
  clear: 'Effacer',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'Terminé',
  retry: 'Réessayer',
  save: 'Enregistrer',
  offline: 'Hors ligne — planifier nécessite une connexion',
  tabs: {
    Planner: 'Itinéraire',
    Trips: 'Trajets',
    Garage: 'Garage',
    Settings: 'Réglages',
  },
  duration: {
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}}',
  },
  day: {
    yesterday: 'hier',
    today: 'aujourd’hui',
    tomorrow: 'demain',
  },
  storage: {
    writeFailed: 'Enregistrement impossible sur ce téléphone. Libérez de l’espace et réessayez.',
    readFailed: 'Un élément enregistré est illisible. Tout le reste est intact.',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Arrivolt a dû s’arrêter. Vos véhicules et trajets sont toujours sur ce téléphone.',
    restart: 'Redémarrer',
  },
};
