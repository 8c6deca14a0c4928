import type { ColorName } from '../../theme';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

/** The tinted background of each tone, and the colour of the content on it. */
export const TONES: Record<Tone, { containerClass: string; color: ColorName }> = {
  neutral: { containerClass: 'bg-surface-variant', color: 'text' },
  primary: { containerClass: 'bg-primary-container', color: 'primary' },
  success: { containerClass: 'bg-success-container', color: 'success' },
  warning: { containerClass: 'bg-warning-container', color: 'warning' },
  danger: { containerClass: 'bg-danger-container', color: 'danger' },
};
