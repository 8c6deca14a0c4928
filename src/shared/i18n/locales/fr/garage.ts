import type { Translation } from '../../translation';
import type { garage as source } from '../en/garage';

export const garage: Translation<typeof source> = {
  add: 'Ajouter',
  empty: {
    title: 'Ajoutez votre premier véhicule',
    message: 'Choisissez votre scooter ou votre moto pour voir jusqu’où sa batterie vous emmène.',
    action: 'Ajouter un véhicule',
  },
  customModel: {
    scooter: 'Scooter personnalisé',
    motorcycle: 'Moto personnalisée',
  },
  activeModel: 'Actif · {{model}}',
  capacity: 'Capacité',
  editHint: 'Ouvre le véhicule pour le modifier',
  activate: 'Définir {{name}} comme véhicule actif',
  isActive: '{{name}} est votre véhicule actif',
  menu: {
    open: 'Actions pour {{name}}',
    activate: 'Définir comme actif',
    edit: 'Modifier',
  },
  deletion: {
    title: 'Supprimer {{name}} ?',
    nextVehicle: '{{name}} deviendra votre véhicule actif.',
    lastVehicle: 'Vous devrez ajouter un véhicule pour planifier à nouveau.',
    trips_one: '{{count}} trajet enregistré demandera un autre véhicule.',
    trips_other: '{{count}} trajets enregistrés demanderont un autre véhicule.',
    permanent: 'Cette action est définitive.',
    done: 'Véhicule supprimé',
  },
  firstTrip: {
    title: 'Tout est prêt',
    message: 'Saisissez vos étapes et voyez la batterie restante à chacune.',
    action: 'Planifier un trajet',
  },
};
