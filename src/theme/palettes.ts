/** The colours of placeholders and illustrations. White on `foreground` reaches 7:1. */
export const palettes = {
  terracotta: { background: '#FCE3D2', pattern: '#F6CDB2', foreground: '#9A3412' },
  saffron: { background: '#FCEDC5', pattern: '#F3DA9A', foreground: '#7A4F00' },
  green: { background: '#D9EEE3', pattern: '#B9DDCA', foreground: '#0B5F49' },
  blue: { background: '#DDE8F7', pattern: '#C0D3EE', foreground: '#1E4690' },
  pink: { background: '#FBE0E8', pattern: '#F4C5D5', foreground: '#9D174D' },
} as const;

export type PaletteName = keyof typeof palettes;
