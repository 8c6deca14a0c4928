export const onboarding = {
  tagline: 'Plan your ride\nand your charge.',
  progress: 'Step {{step}} of {{total}}',
  continue: 'Continue',
  language: {
    title: 'Choose your language',
    message: 'You can change it later in Settings.',
  },
  units: {
    title: 'Choose your units',
    message: 'Pick what your dashboard shows.',
  },
  location: {
    title: 'Start where you are',
    message: 'It’s optional. You can always search instead.',
    origin: 'No need to type your starting point',
    foreground: 'Used only while the app is open',
    allow: 'Use my location',
    skip: 'Not now',
  },
} as const;
