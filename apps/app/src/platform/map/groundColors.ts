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
    land: '#272D36',
    water: '#163654',
    park: '#263330',
    building: '#303741',
    road: '#464F5C',
    roadEdge: '#272D36',
    border: '#697585',
    faintLine: '#363E49',
    label: '#B3BCC9',
  },
} as const;

export type GroundColors = (typeof GROUND_COLORS)[keyof typeof GROUND_COLORS];
