const BANDS_PER_DEGREE = 10;

/** Towns are indexed by band of latitude, then by longitude, so a box is a few short ranges. */
export function bandOf(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}
