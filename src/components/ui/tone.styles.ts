import type { IconName } from './icon';

/** Each tone is also the colour token of the text on its tint. */
export type Tone = 'foreground-muted' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_STYLES: Record<Tone, { tintClassName: string; icon: IconName }> = {
  'foreground-muted': { tintClassName: 'bg-divider', icon: 'information-circle' },
  accent: { tintClassName: 'bg-accent-tint', icon: 'information-circle' },
  success: { tintClassName: 'bg-success-tint', icon: 'checkmark-circle' },
  warning: { tintClassName: 'bg-warning-tint', icon: 'warning' },
  danger: { tintClassName: 'bg-danger-tint', icon: 'alert-circle' },
};
