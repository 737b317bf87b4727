import type { PlaceKind, PlaceState } from '@relief/domain/places/place';
import { placeContent, type NewPlace } from '@relief/domain/places/routes';

import { savePlaces } from '../../places/index';
import { CellProblem, quoted } from '../cells/cell-problem';
import { choiceReader, keywordOf } from '../cells/keywords';
import { readWholeNumber } from '../cells/numbers';
import { readLocation } from './location';
import { idOfContent, pointKey, type LoaderContext, type RowLoader } from './row-loader';

const readKind = choiceReader<PlaceKind>('kind', {
  shelter: 'shelters emergencyshelter evacuationcenter evacuationcentre',
  rally_point: 'rally meetingpoint assemblypoint',
  distribution_point: 'distribution distributioncenter distributioncentre pod',
  store: 'shop',
});
const readState = choiceReader<PlaceState>('status', {
  open: 'active opened',
  full: 'atcapacity',
  closed: 'inactive standby alert',
});

function answerReader(field: 'pets' | 'stepFree'): (text: string) => boolean | null {
  const read = choiceReader(field, { yes: 'y true 1 x', no: 'n false 0' });
  return (text) => {
    const answer = read(text);
    return answer ? answer === 'yes' : null;
  };
}
const readPets = answerReader('pets');
const readStepFree = answerReader('stepFree');

const detailsSchema = placeContent.omit({ lat: true, lng: true });

export function placeLoader({ actor, geocoder }: LoaderContext): RowLoader<NewPlace> {
  /** A shelter in the wrong street is worse than one that is reported missing. */
  async function locateExactly(address: string) {
    if (!address) throw new CellProblem('lat', 'imports.problem.noPosition');
    const { match, isCertain } = await geocoder.locate(address);
    if (match && isCertain) return match;
    throw new CellProblem('address', 'imports.problem.addressNotFound', {
      address: quoted(address),
    });
  }

  return {
    batchSize: 50,
    async read(cell) {
      const { point, address } = readLocation(cell);
      const details = detailsSchema.parse({
        kind: readKind(cell('kind')) ?? 'shelter',
        name: cell('name').replace(/\s+/g, ' '),
        address,
        state: readState(cell('status')),
        capacity: readWholeNumber('capacity', cell('capacity')),
        pets: readPets(cell('pets')),
        stepFree: readStepFree(cell('stepFree')),
      });
      const { lat, lng } = point ?? (await locateExactly(address));
      const id = idOfContent(details.kind, keywordOf(details.name), pointKey({ lat, lng }));
      return { ...details, id, lat, lng };
    },
    async save(tx, places) {
      const results = await savePlaces(tx, actor, places);
      return { added: results.filter(({ created }) => created).length, queued: 0 };
    },
  };
}
