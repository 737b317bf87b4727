import type { Point } from '@relief/domain/geo/point';
import {
  isStale,
  type Responder,
  RESPONDER_STATUSES,
  type ResponderStatus,
} from '@relief/domain/responders/responder';
import { setResponderRoute } from '@relief/domain/responders/routes';
import { useRef, useState } from 'react';

import { useNow } from '../../data/useNow';
import { useRouteAction } from '../../data/useRouteAction';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { ChoiceTiles } from '../../ui/ChoiceTiles';
import { RESPONDER_ICONS } from '../../ui/meanings';
import { Notice } from '../../ui/Notice';
import { RESPONDER_COLORS } from '../../ui/palette';
import { Stack } from '../../ui/Stack';
import { offerAlerts } from '../inbox';
import { useDevicePosition } from '../location';
import { dutyPosition, isCurrent } from './useOwnResponder';
import { WhereDialog } from './WhereDialog';

const INKS = {
  available: 'success',
  en_route: 'info',
  busy: 'warning',
  offline: 'textMuted',
} as const;

/** A responder's own status. Going on duty takes a position; going offline sends none. */
export function DutyControls({ responder }: { responder: Responder }) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { locate } = useDevicePosition();
  const update = useRouteAction(setResponderRoute);
  const [isLocating, setLocating] = useState(false);
  const [needsPlaceFor, setNeedsPlaceFor] = useState<ResponderStatus>();
  // A fix can take 15 s, and must not put someone on duty who has since chosen Offline.
  const latestChoice = useRef(responder.status);
  const known = dutyPosition(responder);
  const isOutOfDate = known !== null && isStale(Date.parse(responder.updatedAt), now);

  const send = (status: ResponderStatus, point?: Point) =>
    update.run({ body: { status, lat: point?.lat, lng: point?.lng } });

  async function choose(status: ResponderStatus) {
    latestChoice.current = status;
    if (status === 'offline') return send(status);
    setLocating(true);
    const result = await locate();
    setLocating(false);
    if (latestChoice.current !== status) return undefined;
    offerAlerts();
    if (result.ok && isCurrent(result.fix)) return send(status, result.fix);
    const mayKeepPlace = known && !isOutOfDate && status !== responder.status;
    return mayKeepPlace ? send(status, known) : setNeedsPlaceFor(status);
  }

  const sharing = known ? 'responders.onDuty' : 'responders.offDuty';
  return (
    <Stack gap="sm">
      <ChoiceTiles
        label={t('responders.status')}
        hideLabel
        hint={t(isLocating ? 'responders.locating' : sharing)}
        error={update.failure?.message}
        options={RESPONDER_STATUSES.map((value) => ({
          value,
          label: t(`responderStatus.${value}`),
          icon: RESPONDER_ICONS[value],
          fill: RESPONDER_COLORS[value],
          ink: INKS[value],
        }))}
        value={responder.status}
        onChange={choose}
      />
      {isOutOfDate && (
        <Notice
          tone="warning"
          message={t('responders.ownStale', { ago: format.ago(responder.updatedAt) })}
          action={{
            label: t('responders.updatePosition'),
            onPress: () => choose(responder.status),
          }}
        />
      )}
      {needsPlaceFor && (
        <WhereDialog
          onChoose={(point) => send(needsPlaceFor, point)}
          onClose={() => setNeedsPlaceFor(undefined)}
        />
      )}
    </Stack>
  );
}
