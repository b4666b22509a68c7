export const durationsMs = { press: 100, toggle: 200, fade: 200, enter: 300, pulse: 800 } as const;
