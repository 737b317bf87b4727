/** The ground stays quiet, so that colour on the map belongs to the markers. */
export const GROUND_COLORS = {
  light: {
    land: '#F6F6F3',
    water: '#BFDBF0',
    park: '#E6EEE1',
    building: '#E7E7E4',
    road: '#FFFFFF',
    roadEdge: '#D9DBDE',
    border: '#9AA3B0',
    faintLine: '#E1E3E4',
    label: '#565F6D',
  },
  dark: {
    land: '#1C2128',
    water: '#12304A',
    park: '#1D2925',
    building: '#252B33',
    road: '#39414C',
    roadEdge: '#1C2128',
    border: '#5D6877',
    faintLine: '#2B323C',
    label: '#A5AFBD',
  },
} as const;

export type GroundColors = (typeof GROUND_COLORS)[keyof typeof GROUND_COLORS];
