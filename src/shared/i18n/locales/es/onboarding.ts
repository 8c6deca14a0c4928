import type { Translation } from '../../translation';
import type { onboarding as source } from '../en/onboarding';

export const onboarding: Translation<typeof source> = {
  tagline: 'Planifica tu ruta\ny tu carga.',
  progress: 'Paso {{step}} de {{total}}',
  continue: 'Continuar',
  language: {
    title: 'Elige tu idioma',
    message: 'Puedes cambiarlo luego en Ajustes.',
  },
  units: {
    title: 'Elige tus unidades',
    message: 'Elige las que muestra tu velocímetro.',
  },
  location: {
    title: 'Sal desde donde estés',
    message: 'Opcional: puedes usar la búsqueda.',
    origin: 'Sin escribir tu origen',
    foreground: 'Solo con la app abierta',
    allow: 'Usar mi ubicación',
    skip: 'Ahora no',
  },
};
