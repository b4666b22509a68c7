export type LocalityRow = [latin: string, arabic: string, lat: number, lng: number];
