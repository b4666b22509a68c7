export const courier = {} as const;
