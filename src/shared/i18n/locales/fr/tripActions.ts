import type { Translation } from '../../translation';
import type { tripActions as source } from '../en/tripActions';

export const tripActions: Translation<typeof source> = {
  name: {
    label: 'Nom du trajet',
    oneWay: '{{origin}} – {{destination}}',
    roundTrip: '{{destination}}, aller-retour',
    required: 'Donnez un nom au trajet',
    tooLong: 'Utilisez {{max}} caractères au maximum',
  },
  save: {
    title: 'Enregistrer le trajet',
    message: 'L’itinéraire et les estimations restent lisibles hors ligne.',
    outdatedMessage:
      'Le trajet a changé. Planifiez-le à nouveau pour avoir ses estimations hors ligne.',
    update: 'Mettre à jour « {{name}} »',
    asNew: 'Enregistrer comme nouveau trajet',
    saved: 'Trajet enregistré',
    updated: 'Trajet mis à jour',
  },
  rename: {
    title: 'Renommer le trajet',
    renamed: 'Trajet renommé',
  },
  delete: {
    action: 'Supprimer le trajet',
    title: 'Supprimer « {{name}} » ?',
    message: 'Le trajet et ses résultats seront définitivement supprimés.',
    deleted: 'Trajet supprimé',
  },
  chargeTarget: {
    title: 'Recharge : {{stop}}',
    message: 'Une prise à cette étape ? Indiquez la charge avec laquelle vous repartirez.',
    target: 'Recharger à',
    remove: 'Ne pas recharger ici',
  },
};
