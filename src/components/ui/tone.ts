import type { ColorToken } from './use-theme-color';

export type Tone = 'neutral' | 'accent' | 'success' | 'info' | 'danger';

/** Each tone's tinted background, and the text and icon color that is legible on it. */
export const TONES = {
  neutral: { backgroundClassName: 'bg-muted', textClassName: 'text-muted-foreground', color: 'muted-foreground' },
  accent: { backgroundClassName: 'bg-accent-soft', textClassName: 'text-accent-text', color: 'accent-text' },
  success: { backgroundClassName: 'bg-success-soft', textClassName: 'text-success', color: 'success' },
  info: { backgroundClassName: 'bg-info-soft', textClassName: 'text-info', color: 'info' },
  danger: { backgroundClassName: 'bg-danger-soft', textClassName: 'text-danger', color: 'danger' },
} as const satisfies Record<Tone, { backgroundClassName: string; textClassName: string; color: ColorToken }>;
