import { errors } from './errors';
import { terms } from './terms';
import { ui } from './ui';

/** The source catalogue. Every other language has the same keys. */
export const english = {
  ...errors,
  ...terms,
  ...ui,
};
