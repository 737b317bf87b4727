import { textField } from '@relief/domain/fields';
import { formatCoordinates, parseCoordinates } from '@relief/domain/geo/coordinates';
import type { Point } from '@relief/domain/geo/point';
import type { GeocodeMatch, Precision } from '@relief/domain/geocoding/routes';
import { TEXT_LENGTHS } from '@relief/domain/limits';
import { excerpt } from '@relief/domain/text';

import { hidden, radios, textInput } from './controls';
import { html, type Content, type Html } from './html';
import { EXCERPT_LENGTH } from './parts';
import type { Visit } from './visit';

export const MOST_MATCHES = 4;

export const placeText = textField(TEXT_LENGTHS.address);

/** Either the place is settled, or the person has to choose among `matches`, which may be none. */
export interface Placing {
  place?: Point & { address: string | null; precision?: Precision };
  matches: GeocodeMatch[];
}

/** Only pasted coordinates, one exact address or the person's own choice settle a place. */
export async function findPlace({ services, typed }: Visit, address: string): Promise<Placing> {
  const pasted = parseCoordinates(address);
  if (pasted) return { place: { ...pasted, address: null }, matches: [] };

  const { match, isCertain } = await services.geocoder.locate(address);
  if (match && isCertain)
    return { place: { lat: match.lat, lng: match.lng, address }, matches: [] };

  const matches = (await services.geocoder.search(address)).slice(0, MOST_MATCHES);
  // A choice that was made for another address matches none of these.
  const chosen = matches.find((one) => formatCoordinates(one) === typed.match);
  return { place: chosen && { ...chosen, address }, matches };
}

export function placeField(visit: Visit): Html {
  const field = { name: 'address', label: visit.t('lite.where'), hint: visit.t('lite.whereHint') };
  return textInput(visit, field, html`autocomplete="street-address" required`);
}

/** None is chosen beforehand. */
export function placeChoice(visit: Visit, matches: GeocodeMatch[]): Content {
  const { t, typed } = visit;
  if (matches.length === 0) return hidden('match', typed.match);
  return radios(
    visit,
    { name: 'match', label: t('lite.confirmPlace'), hint: t('lite.confirmPlaceHint') },
    matches.map((match) => ({
      value: formatCoordinates(match),
      label: excerpt(match.matchedAddress, EXCERPT_LENGTH),
      about: t(`location.precision.${match.precision}`),
    })),
  );
}
