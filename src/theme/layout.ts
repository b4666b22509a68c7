export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 8, input: 12, card: 16, footer: 20, sheet: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, control: 52 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 8px rgba(36, 28, 24, 0.06)',
  footer: '0 -4px 16px rgba(36, 28, 24, 0.07)',
  mapControl: '0 2px 10px rgba(36, 28, 24, 0.19)',
  floating: '0 6px 20px rgba(36, 28, 24, 0.25)',
} as const;

export const opacities = { scrim: 0.52, unavailable: 0.35, disabled: 0.5, pressed: 0.8 } as const;
