import { roundTo, type Point } from '@relief/domain/geo/point';
import { geocodeRoute, type GeocodeMatch } from '@relief/domain/geocoding/routes';
import { PERIODS } from '@relief/domain/limits';
import { useEffect, useState } from 'react';

import { useClient } from '../../data/useClient';

const TYPING_PAUSE_MILLISECONDS = 350;
const SHORTEST_QUERY = 3;
const MOST_SUGGESTIONS = 5;

export type AddressSearch =
  | { status: 'idle' | 'searching' | 'not_found' | 'failed'; matches?: undefined }
  | { status: 'found'; matches: GeocodeMatch[] };

/** Looks the text up once typing pauses. Replies are never cached, since addresses are private. */
export function useAddressSearch(text: string, near: Point): AddressSearch {
  const { api } = useClient();
  const [answer, setAnswer] = useState<{ address: string; search: AddressSearch }>();
  const address = text.trim();
  const wanted = address.length >= SHORTEST_QUERY;
  const around = `${roundTo(near.lat, 1)},${roundTo(near.lng, 1)}`;

  useEffect(() => {
    if (!wanted) return undefined;
    let current = true;
    async function lookUp(): Promise<AddressSearch> {
      const query = { address, near: around };
      const found = await api.call(geocodeRoute, { query }, { deadline: PERIODS.geocodeTimeout });
      if (found.length === 0) return { status: 'not_found' };
      return { status: 'found', matches: found.slice(0, MOST_SUGGESTIONS) };
    }
    const timer = setTimeout(async () => {
      const search = await lookUp().catch((): AddressSearch => ({ status: 'failed' }));
      if (current) setAnswer({ address, search });
    }, TYPING_PAUSE_MILLISECONDS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [api, address, wanted, around]);

  if (!wanted) return { status: 'idle' };
  if (answer?.address === address) return answer.search;
  // The last suggestions stay while the next ones load, so that the form does not jump.
  return answer?.search.status === 'found' ? answer.search : { status: 'searching' };
}
