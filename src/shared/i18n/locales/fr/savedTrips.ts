import type { Translation } from '../../translation';
import type { savedTrips as source } from '../en/savedTrips';

export const savedTrips: Translation<typeof source> = {
  arrives: 'Arrivée à {{charge}}',
  dropsTo: 'Descend à {{charge}}',
  outdated: 'À actualiser',
  vehicleDeleted: 'Véhicule à choisir',
  notPlanned: 'Prêt à planifier',
  actions: 'Actions pour {{name}}',
  replaceDraft: {
    title: 'Ouvrir « {{name}} » ?',
    message: 'Ce trajet remplacera les étapes que vous n’avez pas enregistrées.',
    confirm: 'Ouvrir',
  },
  empty: {
    title: 'Aucun trajet enregistré',
    message:
      'Enregistrez un trajet pour retrouver ici ses étapes et ses estimations, même hors ligne.',
    action: 'Planifier un trajet',
  },
};
