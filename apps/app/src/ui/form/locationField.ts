import { addressField } from '@relief/domain/fields';
import { pointFields } from '@relief/domain/geo/point';
import * as z from 'zod';

const shape = { ...pointFields, address: addressField };

/** One field for the point and its address, which is null until the user has a place. */
export const locationField = z
  .object(shape)
  .nullable()
  .pipe(z.object(shape, 'requests.locationMissing'));
