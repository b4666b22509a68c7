export const menuEditor = {} as const;
