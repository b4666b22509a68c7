export const colors = {
  /** Logo, route and progress only: its contrast is too low for text. */
  brand: '#E65C00',
  primary: '#CF4200',
  primaryText: '#B53A00',
  primaryPressed: '#B53A00',
  primaryContainer: '#FFF1E8',
  accent: '#C81E6B',
  background: '#F8F6F4',
  surface: '#FFFFFF',
  surfaceVariant: '#F1EDE9',
  surfaceInverse: '#241C18',
  divider: '#EBE5E0',
  /** Borders only: its contrast is too low for text. */
  outline: '#8C827A',
  textPrimary: '#241C18',
  textSecondary: '#665D57',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#D6CEC8',
  success: '#0B7358',
  successContainer: '#E3F4EC',
  warning: '#8A5A00',
  warningContainer: '#FFF3D6',
  error: '#B42318',
  errorContainer: '#FDECEA',
  info: '#1F56B5',
  infoContainer: '#E7EFFC',
} as const;

export type ColorName = keyof typeof colors;
