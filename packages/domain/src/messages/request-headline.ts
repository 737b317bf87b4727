import type { HelpRequest } from '../requests/request';
import { personName } from './person-name';
import type { Translate } from './translator';

/** Where a request stands, as this reader should hear it. */
export function requestHeadline({ state, standing, responder }: HelpRequest, t: Translate): string {
  if (standing.activeResponder && state === 'claimed') return t('requests.headline.claimedByYou');
  if (standing.activeResponder && state === 'en_route') return t('requests.headline.enRouteYou');
  const name = responder ? personName(responder, t) : t('requests.crew');
  return t(`requests.headline.${state}`, { name });
}
