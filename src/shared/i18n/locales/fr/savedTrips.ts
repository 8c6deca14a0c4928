import type { Translation } from '../../translation';
import type { savedTrips as source } from '../en/savedTrips';

export const savedTrips: Translation<typeof source> = {
  arrives: 'Arrivée à {{charge}}',
  dropsTo: 'Descend à {{charge}}',
  outdated: 'À actualiser',
  vehicleDeleted: 'Véhicule à choisir',
  notPlanned: 'Prêt à planifier',
  actions: 'Actions pour {{name}}',
  empty: {
    title: 'Aucun trajet enregistré',
    message:
      'Enregistrez un itinéraire pour retrouver ici ses étapes et ses estimations, même sans connexion.',
    action: 'Planifier un trajet',
  },
};
