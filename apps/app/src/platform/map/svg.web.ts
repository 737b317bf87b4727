/** The browser's own elements, which cost a fraction of react-native-svg's wrappers round them. */
export const Circle = 'circle';
export const G = 'g';
export const Path = 'path';
export const Polygon = 'polygon';
export const Svg = 'svg';
export const Text = 'text';
