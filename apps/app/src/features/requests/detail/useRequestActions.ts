import type { StepKind } from '@relief/client/outbox/kinds';
import type { HelpRequest } from '@relief/domain/requests/request';
import { claimRequestRoute, repostRequestRoute } from '@relief/domain/requests/routes';
import type { CancelReason } from '@relief/domain/requests/vocabulary';
import { useState } from 'react';

import type { Result } from '../../../data/result';
import { useQueue } from '../../../data/useQueue';
import { useRouteAction } from '../../../data/useRouteAction';
import { useT } from '../../../i18n/useT';
import { useNavigator } from '../../../navigation/useNavigator';
import { newId } from '../../../platform/ids';
import { openDirections } from '../../../platform/links';
import { useConfirm } from '../../../ui/confirm';
import { useTrack } from '../../analytics';
import type { ScreenAction } from './planActions';

/** "Mark en route" takes the place of "Claim", and cannot be taken back. */
const DOUBLE_TAP_MILLISECONDS = 600;

/** What each button on a request does, and what went wrong with the last one. */
export function useRequestActions(request: HelpRequest) {
  const t = useT();
  const navigator = useNavigator();
  const confirm = useConfirm();
  const queue = useQueue();
  const track = useTrack();
  const claim = useRouteAction(claimRequestRoute);
  const repost = useRouteAction(repostRequestRoute);
  const [running, setRunning] = useState<ScreenAction>();
  const [problem, setProblem] = useState<string>();
  const [dialog, setDialog] = useState<'cancel' | 'offer_help'>();
  // The same on a second try, in case the first reply was lost.
  const [repostId] = useState(newId);
  const params = { id: request.id };

  function report(result: Result<unknown>) {
    if (result.ok) return;
    const { code, message } = result.failure;
    setProblem(code === 'already_claimed' ? t('requests.claimLost') : message);
  }

  async function queueStep(kind: Exclude<StepKind, 'edit' | 'cancel' | 'confirm'>) {
    report(await queue(kind, { params, body: { claimId: request.claimId } }));
  }

  async function queueIfSure(kind: 'fulfil' | 'release') {
    const isSure = await confirm({
      title: t(`requests.${kind}Title`),
      message: t(`requests.${kind}Message`),
      confirmLabel: t(`requests.${kind}Confirm`),
    });
    if (isSure) await queueStep(kind);
  }

  const handlers: Record<ScreenAction, () => unknown> = {
    async claim() {
      const result = await claim.run({ params, body: {} });
      if (!result.ok) return report(result);
      track('claim');
      await new Promise<void>((done) => setTimeout(done, DOUBLE_TAP_MILLISECONDS));
    },
    en_route: () => queueStep('en_route'),
    check_in: () => queueStep('check_in'),
    fulfil: () => queueIfSure('fulfil'),
    release: () => queueIfSure('release'),
    confirm: async () => report(await queue('confirm', { params, body: {} })),
    async repost() {
      const result = await repost.run({ params, body: { id: repostId } });
      if (result.ok) navigator.open('Request', { id: result.value.id });
      report(result);
    },
    async directions() {
      if (!(await openDirections(request))) setProblem(t('requests.cannotNavigate'));
    },
    cancel: () => setDialog('cancel'),
    offer_help: () => setDialog('offer_help'),
    edit: () => navigator.open('EditRequest', params),
    message: () => navigator.open('Messages', params),
    assign: () => navigator.open('Dashboard', { request: request.id }),
    sign_in: () => navigator.open('SignIn'),
  };

  return {
    running,
    problem,
    dialog,
    closeDialog: () => setDialog(undefined),
    async run(action: ScreenAction) {
      setProblem(undefined);
      setRunning(action);
      await handlers[action]();
      setRunning(undefined);
    },
    cancel: async (reason: CancelReason) => {
      setDialog(undefined);
      report(await queue('cancel', { params, body: { reason } }));
    },
  };
}

export type RequestActions = ReturnType<typeof useRequestActions>;
