import { G, Path } from 'react-native-svg';

import { RADIANS_PER_DEGREE } from './projection';
import type { Viewport } from './viewport';

const GRID_ROTATION_DEGREES = -24;
const AVENUE_INTERVAL_CELLS = 7;
const DIAGONAL_INTERVAL_CELLS = 12;
/** Above this scale the map shows a district, with smaller blocks. */
const DISTRICT_UNITS_PER_DP = 16;
export const STREET_COLOR = '#FFFFFF';
const AVENUE_EDGE_COLOR = '#DDD7CE';

function hashToFraction(column: number, row: number): number {
  return Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43758.5453) % 1;
}

function selectBlockColor(column: number, row: number): string {
  const fraction = hashToFraction(column, row);
  if (fraction < 0.05) {
    return '#D3E8CE';
  }
  return fraction < 0.3 ? '#E9E5DE' : '#EDEAE3';
}

/** One axis of the grid. `origin` is the camera position on that axis, in cells. */
function createAxis(origin: number, cellDp: number, radiusDp: number, seed: number) {
  const radiusCells = Math.ceil(radiusDp / cellDp) + 1;
  const firstIndex = Math.floor(origin) - radiusCells;
  return {
    indexes: Array.from({ length: 2 * radiusCells + 1 }, (_, offset) => firstIndex + offset),
    getLineDp: (index: number) => (index + hashToFraction(index, seed) * 0.4 - origin) * cellDp,
  };
}

function buildStreetPaths({ x, y, unitsPerDp, size, focus }: Viewport) {
  // A power of two keeps the streets fixed to the ground while the scale changes a little.
  const nominalCellDp = unitsPerDp > DISTRICT_UNITS_PER_DP ? 28 : 68;
  const cellUnits = 2 ** Math.round(Math.log2(nominalCellDp * unitsPerDp));
  const cellDp = cellUnits / unitsPerDp;
  const radiusDp = Math.hypot(focus.x, Math.max(focus.y, size.height - focus.y));
  const angle = GRID_ROTATION_DEGREES * RADIANS_PER_DEGREE;
  const originColumn = (x * Math.cos(angle) + y * Math.sin(angle)) / cellUnits;
  const originRow = (y * Math.cos(angle) - x * Math.sin(angle)) / cellUnits;
  const columns = createAxis(originColumn, cellDp, radiusDp, 1);
  const rows = createAxis(originRow, cellDp, radiusDp, 2);

  const inset = cellDp * 0.1;
  const blockPaths: Record<string, string> = {};
  for (const column of columns.indexes) {
    for (const row of rows.indexes) {
      const color = selectBlockColor(column, row);
      const left = columns.getLineDp(column) + inset;
      const right = columns.getLineDp(column + 1) - inset;
      const top = rows.getLineDp(row) + inset;
      const bottom = rows.getLineDp(row + 1) - inset;
      blockPaths[color] = `${blockPaths[color] ?? ''}M${left} ${top}H${right}V${bottom}H${left}Z`;
    }
  }

  const isAvenue = (index: number) => index % AVENUE_INTERVAL_CELLS === 0;
  const length = 2 * radiusDp;
  const diagonalOffset = (originColumn + originRow) % DIAGONAL_INTERVAL_CELLS;
  const avenuePath = [
    ...columns.indexes
      .filter(isAvenue)
      .map(index => `M${columns.getLineDp(index)} ${-length}V${length}`),
    ...rows.indexes.filter(isAvenue).map(index => `M${-length} ${rows.getLineDp(index)}H${length}`),
    ...[-2, -1, 0, 1, 2]
      .map(index => (index * DIAGONAL_INTERVAL_CELLS - diagonalOffset) * cellDp)
      .map(intercept => `M${intercept + length} ${-length}L${intercept - length} ${length}`),
  ].join('');

  return { blockPaths, avenuePath, cellDp };
}

/** An invented street grid that is a function of the position, so it pans like a real map. */
export function Streets({ viewport }: { viewport: Viewport }) {
  const { blockPaths, avenuePath, cellDp } = buildStreetPaths(viewport);
  const { x, y } = viewport.focus;
  return (
    <G transform={`translate(${x} ${y}) rotate(${GRID_ROTATION_DEGREES})`}>
      {Object.entries(blockPaths).map(([color, path]) => (
        <Path
          key={color}
          d={path}
          fill={color}
          stroke={color}
          strokeWidth={cellDp * 0.1}
          strokeLinejoin="round"
        />
      ))}
      <Path d={avenuePath} fill="none" stroke={AVENUE_EDGE_COLOR} strokeWidth={cellDp * 0.28 + 2} />
      <Path d={avenuePath} fill="none" stroke={STREET_COLOR} strokeWidth={cellDp * 0.28} />
    </G>
  );
}
