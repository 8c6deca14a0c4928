import type { Translation } from '../../translation';
import type { onboarding as source } from '../en/onboarding';

export const onboarding: Translation<typeof source> = {
  tagline: 'Plane Fahrt\nund Ladestopps.',
  progress: 'Schritt {{step}} von {{total}}',
  continue: 'Weiter',
  language: {
    title: 'Wähle deine Sprache',
    message: 'Später in den Optionen änderbar.',
  },
  units: {
    title: 'Wähle deine Einheiten',
    message: 'Am besten wie auf deinem Tacho.',
  },
  location: {
    title: 'Starte, wo du bist',
    message: 'Optional. Planen geht auch ohne.',
    origin: 'Startpunkt ohne Eintippen',
    foreground: 'Nur bei geöffneter App',
    allow: 'Standort verwenden',
    skip: 'Jetzt nicht',
  },
};
