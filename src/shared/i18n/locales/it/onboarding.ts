import type { Translation } from '../../translation';
import type { onboarding as source } from '../en/onboarding';

export const onboarding: Translation<typeof source> = {
  tagline: 'Pianifica il viaggio\ne la ricarica.',
  progress: 'Passaggio {{step}} di {{total}}',
  continue: 'Continua',
  language: {
    title: 'Scegli la lingua',
    message: 'Puoi cambiarla in seguito in Opzioni.',
  },
  units: {
    title: 'Scegli le unità',
    message: 'Scegli quelle del tuo cruscotto.',
  },
  location: {
    title: 'Parti da dove sei',
    message: 'Facoltativo: puoi usare la ricerca.',
    origin: 'Non devi digitare la partenza',
    foreground: 'Solo con l’app aperta',
    allow: 'Usa la mia posizione',
    skip: 'Non ora',
  },
};
