import { PERIODS } from '@relief/domain/limits';
import { seesPrivateDetails } from '@relief/domain/requests/actions';
import { isHeldByCrew, type HelpRequest } from '@relief/domain/requests/request';
import { isHeld, isLive } from '@relief/domain/requests/vocabulary';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { useNow } from '../../../data/useNow';
import { useT } from '../../../i18n/useT';
import { useNavigator } from '../../../navigation/useNavigator';
import { Button } from '../../../ui/Button';
import { DetailFrame, type Embedding, MapSlot } from '../../../ui/DetailFrame';
import { Fact } from '../../../ui/Fact';
import { requestTitle, UrgencyBadge } from '../../../ui/RequestRow';
import { OfferDialog, OfferList, useOffers } from '../../messages';
import { RequestShipments } from '../../shipments';
import { type QueuedStep, withWaitingSteps } from '../waitingSteps';
import { ActionButtons, MoreActions } from './ActionButtons';
import { CancelDialog } from './CancelDialog';
import { History } from './History';
import { Moderation } from './Moderation';
import { OutcomeCard } from './OutcomeCard';
import { PhoneContact } from './PhoneContact';
import { PhonePrivacy } from './PhonePrivacy';
import { planActions } from './planActions';
import { ProgressCard, ProgressLine } from './ProgressCard';
import { PrivateFacts, PublicFacts } from './RequestFacts';
import { RequestMap } from './RequestMap';
import { RequestNotices, StepNotices } from './RequestNotices';
import { useRequestActions } from './useRequestActions';

export interface DetailOptions extends Embedding {
  /** What must be read first. */
  lead?: ReactNode;
  /** Further sections, under the request's own facts. */
  children?: ReactNode;
  /** The sections given hold the means to assign, so no button needs to lead there. */
  assignsHere?: boolean;
}

interface SentRequestProps extends DetailOptions {
  received: HelpRequest;
  steps: readonly QueuedStep[];
  banner: ReactNode;
}

/** The time left, once the owner should be warned of the expiry. */
function timeToWarnOf({ state, standing, expiresAt }: HelpRequest, now: number) {
  if (state !== 'open' || !standing.keeper || !expiresAt) return undefined;
  const left = Math.max(0, Date.parse(expiresAt) - now);
  return left <= PERIODS.requestExpiry - PERIODS.requestWarning ? left : undefined;
}

export function SentRequest({
  received,
  steps,
  lead,
  children,
  assignsHere,
  ...frame
}: SentRequestProps) {
  const t = useT();
  const navigator = useNavigator();
  const request = withWaitingSteps(received, steps);
  const { id, state, standing, repostOf } = request;
  const actions = useRequestActions(request);
  const offers = useOffers(request);
  const ownOffer = offers.find((offer) => offer.mine);
  const expiresIn = timeToWarnOf(request, useNow());
  const plan = planActions({
    state,
    standing,
    admitted: ownOffer?.state === 'admitted',
    hasOffered: ownOffer !== undefined,
    expiresSoon: expiresIn !== undefined,
    reposted: request.repostedAs !== null,
    byCrew: isHeldByCrew(request),
    assignsHere: Boolean(assignsHere),
  });
  const hasButtons =
    plan.main !== undefined || plan.beside.length > 0 || actions.problem !== undefined;
  const asksOutcome =
    standing.keeper && received.state === 'fulfilled' && !request.outcome && !request.repostedAs;
  // An open request on the dashboard leaves its room to the responders.
  const isBrief = assignsHere && received.state === 'open';
  const mayCall = standing.activeResponder
    ? isHeld(state)
    : standing.coordinator && request.forSomeoneElse;

  return (
    <DetailFrame
      {...frame}
      title={requestTitle(request, t)}
      actions={!isBrief && <UrgencyBadge urgency={request.urgency} />}
      map={
        <RequestMap request={request} responderId={isHeld(state) ? request.responderId : null} />
      }
      footer={hasButtons && <ActionButtons request={request} plan={plan} actions={actions} />}
    >
      {lead}
      {isBrief ? <ProgressLine request={received} /> : <ProgressCard request={received} />}
      <StepNotices steps={steps} />
      <RequestNotices request={received} expiresIn={expiresIn} />
      {asksOutcome && <OutcomeCard requestId={id} />}
      <OfferList offers={offers} canAnswer={isLive(state)} />
      <MapSlot />
      <PublicFacts request={request} />
      {seesPrivateDetails(standing) ? (
        <PrivateFacts request={request} />
      ) : (
        state === 'open' && <Fact muted icon={MapPin} text={t('requests.approximate')} />
      )}
      {mayCall && <PhoneContact key={request.claimId} request={request} />}
      <RequestShipments request={received} />
      {children}
      {standing.owner && <PhonePrivacy request={request} />}
      <History entries={request.history} />
      {repostOf ? (
        <Button
          variant="link"
          label={t('requests.openOriginal')}
          style={{ alignSelf: 'flex-start' }}
          onPress={() => navigator.open('Request', { id: repostOf })}
        />
      ) : null}
      <MoreActions plan={plan} actions={actions} />
      <Moderation request={received} />
      <OfferDialog
        requestId={id}
        visible={actions.dialog === 'offer_help'}
        onClose={actions.closeDialog}
      />
      {actions.dialog === 'cancel' && (
        <CancelDialog
          aboutSomeoneElse={standing.coordinator || request.forSomeoneElse}
          onCancel={actions.cancel}
          onClose={actions.closeDialog}
        />
      )}
    </DetailFrame>
  );
}
