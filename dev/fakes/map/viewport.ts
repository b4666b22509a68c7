import type { Coordinate } from '../../../src/lib/coordinate';
import type { MapCamera } from '../../../src/services/DeliveryMap';
import { MAARIF_POSITION } from '../fakePhone';
import { convertMetersToMapUnits, projectCoordinate, type Point } from './projection';

const FIT_PADDING_DP = 64;
const MIN_VISIBLE_SIZE_DP = 40;
const MIN_FIT_UNITS_PER_DP = 1.5;

export type Size = { width: number; height: number };

/** The map point at the centre of the uncovered area, and the scale. */
export type CameraPosition = Point & { unitsPerDp: number };

/** `focus` is the screen point, in dp, at which the camera position appears. */
export type Viewport = CameraPosition & { focus: Point; size: Size };

export function calculateCameraPosition(camera: MapCamera, visibleSize: Size): CameraPosition {
  if (camera.type === 'center') {
    const spanUnits = convertMetersToMapUnits(camera.spanKm * 1000, camera.coordinate.lat);
    const spanDp = Math.max(Math.min(visibleSize.width, visibleSize.height), MIN_VISIBLE_SIZE_DP);
    return { ...projectCoordinate(camera.coordinate), unitsPerDp: spanUnits / spanDp };
  }
  const coordinates = camera.coordinates.length > 0 ? camera.coordinates : [MAARIF_POSITION];
  const points = coordinates.map(projectCoordinate);
  const horizontal = fitAxis(
    points.map(point => point.x),
    visibleSize.width,
  );
  const vertical = fitAxis(
    points.map(point => point.y),
    visibleSize.height,
  );
  return {
    x: horizontal.center,
    y: vertical.center,
    unitsPerDp: Math.max(horizontal.unitsPerDp, vertical.unitsPerDp, MIN_FIT_UNITS_PER_DP),
  };
}

function fitAxis(values: number[], lengthDp: number): { center: number; unitsPerDp: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const availableDp = Math.max(lengthDp - 2 * FIT_PADDING_DP, MIN_VISIBLE_SIZE_DP);
  return { center: (min + max) / 2, unitsPerDp: (max - min) / availableDp };
}

export function projectToScreen(coordinate: Coordinate, viewport: Viewport): Point {
  const point = projectCoordinate(coordinate);
  return {
    x: viewport.focus.x + (point.x - viewport.x) / viewport.unitsPerDp,
    y: viewport.focus.y + (point.y - viewport.y) / viewport.unitsPerDp,
  };
}
