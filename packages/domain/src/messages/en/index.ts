import { errors } from './errors';
import { format } from './format';
import { location } from './location';
import { map } from './map';
import { navigation } from './navigation';
import { terms } from './terms';
import { ui } from './ui';

/** The source catalogue. Every other language has the same keys. */
export const english = {
  ...errors,
  ...navigation,
  ...format,
  ...map,
  ...location,
  ...terms,
  ...ui,
};
