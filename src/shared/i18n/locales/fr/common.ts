import type { Translation } from '../../translation';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  back: 'Retour',
  cancel: 'Annuler',
  clear: 'Effacer',
  close: 'Fermer',
  delete: 'Supprimer',
  done: 'Terminé',
  next: 'Suivant',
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
    minutes: '{{minutes}}\u00A0min',
    hoursAndMinutes: '{{hours}}\u00A0h\u00A0{{minutes}}',
  },
  day: {
    yesterday: 'hier',
    today: 'aujourd’hui',
    tomorrow: 'demain',
  },
  discard: {
    title: 'Abandonner les modifications ?',
    message: 'Votre saisie n’a pas été enregistrée.',
    confirm: 'Abandonner',
    cancel: 'Reprendre la saisie',
  },
  storage: {
    notPersisted: {
      title: 'Enregistrement impossible',
      message:
        'La modification risque d’être perdue à la fermeture de l’app. Libérez de l’espace et réessayez.',
    },
    writeFailed:
      'Enregistrement impossible. Libérez de l’espace et réessayez pour ne pas perdre la modification.',
    readFailed: 'Un élément enregistré est illisible. Tout le reste est intact.',
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Arrivolt a dû s’arrêter. Vos véhicules et trajets sont toujours sur ce téléphone.',
    restart: 'Redémarrer',
  },
};
