import type { Translation } from '../../translation';
import type { onboarding as source } from '../en/onboarding';

export const onboarding: Translation<typeof source> = {
  tagline: 'Planifiez trajet\net recharge.',
  progress: 'Étape {{step}} sur {{total}}',
  continue: 'Continuer',
  language: {
    title: 'Choisissez votre langue',
    message: 'Modifiable plus tard dans Réglages.',
  },
  units: {
    title: 'Choisissez vos unités',
    message: 'Comme sur votre tableau de bord.',
  },
  location: {
    title: 'Partez d’où vous êtes',
    message: 'Facultatif : la recherche suffit.',
    origin: 'Aucun départ à saisir',
    foreground: 'Jamais en arrière-plan',
    allow: 'Utiliser ma position',
    skip: 'Plus tard',
  },
};
