import type { Coordinate } from '../../../src/lib/coordinate';

const EARTH_RADIUS_METERS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** A Mercator point in map units (metres at the equator). `y` grows southwards, as on a screen. */
export type Point = { x: number; y: number };

export function projectCoordinate({ lat, lng }: Coordinate): Point {
  return {
    x: EARTH_RADIUS_METERS * lng * RADIANS_PER_DEGREE,
    y: -EARTH_RADIUS_METERS * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  return {
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_METERS)) / RADIANS_PER_DEGREE,
    lng: x / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE,
  };
}

export function convertMetersToMapUnits(meters: number, lat: number): number {
  return meters / Math.cos(lat * RADIANS_PER_DEGREE);
}

function calculateOffset(origin: Coordinate, target: Coordinate): Point {
  const start = projectCoordinate(origin);
  const end = projectCoordinate(target);
  return { x: end.x - start.x, y: end.y - start.y };
}

/** Moves in a straight line, and stops at `target`. */
export function moveTowards(origin: Coordinate, target: Coordinate, meters: number): Coordinate {
  const offset = calculateOffset(origin, target);
  const length = Math.hypot(offset.x, offset.y);
  const step = convertMetersToMapUnits(meters, origin.lat);
  const fraction = step >= length ? 1 : step / length;
  return {
    lat: origin.lat + (target.lat - origin.lat) * fraction,
    lng: origin.lng + (target.lng - origin.lng) * fraction,
  };
}

/** Whole degrees clockwise from north, or null without a `target` to move to. */
export function calculateHeading(origin: Coordinate, target: Coordinate | null): number | null {
  const { x, y } = calculateOffset(origin, target ?? origin);
  if (x === 0 && y === 0) {
    return null;
  }
  return (Math.round(Math.atan2(x, -y) / RADIANS_PER_DEGREE) + 360) % 360;
}
