import type { ColorToken } from '@/theme/tokens';

export interface BubbleColors {
  text: ColorToken;
  muted: ColorToken;
  /** Links and mentions. */
  accent: ColorToken;
}

export function getBubbleColors(isOwn: boolean): BubbleColors {
  return isOwn
    ? { text: 'on-primary', muted: 'on-primary-muted', accent: 'on-primary' }
    : { text: 'foreground', muted: 'foreground-muted', accent: 'accent' };
}
