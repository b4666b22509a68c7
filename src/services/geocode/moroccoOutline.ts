import type { Coordinate } from '../../lib/coordinate';

type Vertex = [lat: number, lng: number];

/**
 * The area in which a position resolves to a locality. Model-labelled and approximate, and not a
 * statement about borders: it runs up to 25 km offshore, and is precise only beside border towns.
 */
// prettier-ignore
const OUTLINE: Vertex[] = [
  // Strait of Gibraltar and Mediterranean coast, passing south of Ceuta and Melilla
  [35.85, -6.0], [35.88, -5.6], [35.94, -5.42], [35.915, -5.38], [35.875, -5.365], [35.868, -5.34],
  [35.68, -5.2], [35.3, -4.7], [35.25, -4.35], [35.32, -3.9], [35.33, -3.65], [35.27, -3.3],
  [35.47, -2.98], [35.325, -2.93], [35.315, -2.965], [35.29, -2.973], [35.268, -2.95],
  [35.272, -2.9], [35.16, -2.7], [35.17, -2.4], [35.11, -2.212],
  // Eastern land limit
  [35.03, -2.205], [34.955, -2.085], [34.87, -1.97], [34.81, -1.88], [34.74, -1.75], [34.61, -1.84],
  [34.49, -1.69], [34.39, -1.77], [34.09, -1.65], [33.7, -1.7], [33.28, -1.66], [33.05, -1.48],
  [32.95, -1.53], [32.52, -1.0], [32.4, -1.17], [32.16, -1.18], [32.085, -1.2], [32.08, -1.3],
  [32.15, -2.3], [32.09, -2.9], [31.78, -2.85], [31.63, -3.66], [31.35, -3.7], [30.95, -3.6],
  [30.7, -4.0], [30.5, -4.6], [30.0, -5.2], [29.55, -5.7], [29.55, -7.1], [28.72, -8.67],
  [26.0, -8.67], [26.0, -12.0], [23.45, -12.0], [22.8, -13.1], [21.33, -13.0], [21.33, -17.1],
  // Atlantic coast
  [22.3, -16.8], [23.7, -16.1], [24.7, -15.05], [26.2, -14.65], [26.75, -13.75], [28.0, -13.05],
  [28.2, -12.0], [28.8, -11.2], [29.4, -10.3], [30.1, -9.78], [30.38, -9.72], [30.62, -9.98],
  [31.45, -9.92], [32.15, -9.42], [32.58, -9.36], [33.18, -8.7], [33.4, -8.35], [33.66, -7.7],
  [33.78, -7.4], [34.06, -6.88], [34.9, -6.36], [35.5, -6.1],
];

/** Ray casting: a point is inside when a ray going east crosses an odd number of edges. */
export function isInMorocco({ lat, lng }: Coordinate): boolean {
  const crossedEdges = OUTLINE.filter(([startLat, startLng], index) => {
    const [endLat, endLng] = OUTLINE[(index + 1) % OUTLINE.length]!;
    const spansLatitude = startLat > lat !== endLat > lat;
    return (
      spansLatitude &&
      lng < startLng + ((lat - startLat) / (endLat - startLat)) * (endLng - startLng)
    );
  });
  return crossedEdges.length % 2 === 1;
}
