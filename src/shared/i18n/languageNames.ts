import type { Language } from '@arrivolt/core';

/** Each name is in its own language, so that a rider can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  it: 'Italiano',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  'zh-Hans': '简体中文',
};
