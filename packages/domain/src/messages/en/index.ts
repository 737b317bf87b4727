import { errors } from './errors';
import { location } from './location';
import { map } from './map';
import { terms } from './terms';
import { ui } from './ui';

/** The source catalogue. Every other language has the same keys. */
export const english = {
  ...errors,
  ...map,
  ...location,
  ...terms,
  ...ui,
};
