/** Shared by the build step that writes the base map and the style that reads it. */
export const BASE_MAP = {
  /** Browsers keep the tiles, so a change to their content needs a new folder. */
  folder: 'basemap/1',
  /** Closer views enlarge the tiles of this zoom, which hold all the detail of the sources. */
  deepestZoom: 5,
} as const;
