import { textField } from '@relief/domain/fields';
import * as z from 'zod';

import { addressPreparer, saveAddresses, type AddressEntry } from '../../geocoding/index';
import { CellProblem } from '../cells/cell-problem';
import { missingAxis, readCode, readPoint } from '../cells/numbers';
import type { RowLoader } from './row-loader';

const addressSchema = z.object({
  number: textField(30, 0),
  street: textField(120).regex(/[\p{L}\p{N}]/u),
  town: textField(80, 0),
  region: textField(60, 0),
  postcode: textField(30, 0),
});

export function addressLoader(): RowLoader<AddressEntry> {
  const prepare = addressPreparer();
  return {
    batchSize: 256,
    read(cell) {
      const address = addressSchema.parse({
        number: readCode(cell('number')),
        street: cell('street'),
        town: cell('town'),
        region: cell('region'),
        postcode: readCode(cell('postcode')),
      });
      const point = readPoint(cell('lat'), cell('lng'));
      if (!point) throw new CellProblem(missingAxis(cell('lat')), 'imports.problem.noPosition');
      return prepare({ ...address, ...point });
    },
    save: async (tx, entries) => ({ added: await saveAddresses(tx, entries), queued: 0 }),
  };
}
