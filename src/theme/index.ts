export * from './colors';
export * from './layout';
export * from './motion';
export * from './palettes';
export * from './tones';
export * from './typography';
