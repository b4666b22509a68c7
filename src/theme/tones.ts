import type { ColorName } from './colors';

/** Background and foreground pairs that reach a contrast of 4.5:1. */
export const tones = {
  neutral: { background: 'surfaceVariant', foreground: 'textSecondary' },
  primary: { background: 'primaryContainer', foreground: 'primaryText' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
  info: { background: 'infoContainer', foreground: 'info' },
  surface: { background: 'surface', foreground: 'textPrimary' },
  filled: { background: 'primary', foreground: 'textInverse' },
  inverse: { background: 'surfaceInverse', foreground: 'textInverse' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
