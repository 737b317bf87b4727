import type { Route } from '../route';

export const getOpenDataRoute = {
  method: 'GET',
  path: '/api/open-data.geojson',
  summary: 'Live requests and places as GeoJSON, at their public points; at most 30 s old',
  access: 'public',
} as const satisfies Route;
