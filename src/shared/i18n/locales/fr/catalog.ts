import type { Translation } from '../../translation';
import type { catalog as source } from '../en/catalog';

export const catalog: Translation<typeof source> = {
  title: 'Choisir un modèle',
  search: 'Marque ou modèle',
  filters: {
    all: 'Tous',
    scooter: 'Scooters',
    motorcycle: 'Motos',
  },
  modelLabel: '{{name}}, {{figures}}, autonomie type {{range}}',
  footnote:
    'L’autonomie et les autres chiffres sont des valeurs types, modifiables après votre choix.',
  noMatch: {
    title: 'Aucun modèle trouvé',
    message: 'Vérifiez l’orthographe et le filtre, ou saisissez vous-même les valeurs.',
    action: 'Saisir les valeurs',
  },
};
