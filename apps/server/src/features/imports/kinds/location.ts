import { parseCoordinates } from '@relief/domain/geo/coordinates';
import type { Point } from '@relief/domain/geo/point';

import { isBlank } from '../cells/keywords';
import { readCode, readPoint } from '../cells/numbers';
import type { Cells } from './row-loader';

/** What a row says of where it is. The address column may hold coordinates, as people paste them. */
export function readLocation(cell: Cells): { point: Point | undefined; address: string } {
  const pasted = parseCoordinates(cell('address'));
  const parts = [
    pasted ? '' : cell('address'),
    cell('town'),
    cell('region'),
    readCode(cell('postcode')),
  ];
  return {
    point: readPoint(cell('lat'), cell('lng')) ?? pasted,
    address: parts.filter((part) => !isBlank(part)).join(', '),
  };
}
