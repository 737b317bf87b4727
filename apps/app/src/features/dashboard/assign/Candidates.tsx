import { listCandidatesRoute, type Candidate } from '@relief/domain/dashboard/routes';
import { DISTANCES_KM } from '@relief/domain/limits';
import type { Responder } from '@relief/domain/responders/responder';
import { useRef, useState, type Ref } from 'react';
import type { View } from 'react-native';

import { coordinatorSources } from '../../../data/coordinatorSources';
import { useRouteQuery } from '../../../data/useRouteQuery';
import { useFormat } from '../../../i18n/useFormat';
import { useT } from '../../../i18n/useT';
import { useKeys } from '../../../platform/useKeys';
import { Button } from '../../../ui/Button';
import { joinFacts } from '../../../ui/joinFacts';
import { QueryState } from '../../../ui/QueryState';
import { Row, Section, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { describeEquipment } from '../../responders';

const SHOWN_AT_FIRST = 3;

interface CandidateRowProps {
  candidate: Candidate;
  /** Given for the best one. */
  buttonRef?: Ref<View>;
  busy: boolean;
  onAssign: () => void;
}

function CandidateRow({ candidate, buttonRef, busy, onAssign }: CandidateRowProps) {
  const t = useT();
  const format = useFormat();
  const { responder, distanceKm, load, lacks, stale, passed } = candidate;
  const drawbacks = joinFacts(
    passed && t('dashboard.passed'),
    ...lacks.map((item) => t(`dashboard.lacks.${item}`)),
    stale && t('dashboard.stale', { ago: format.ago(responder.updatedAt) }),
  );
  return (
    <Row role="listitem">
      <Stack grow gap="none">
        <Text variant="strong">{responder.displayName}</Text>
        <Text variant="small" muted>
          {joinFacts(
            format.km(distanceKm),
            t(responder.verified ? 'dashboard.verified' : 'dashboard.unverified'),
            describeEquipment(responder, t),
            load > 0 && t('dashboard.load', { count: load }),
          )}
        </Text>
        {drawbacks ? <Text variant="label">{drawbacks}</Text> : null}
      </Stack>
      <Button
        ref={buttonRef}
        variant={buttonRef ? 'primary' : 'secondary'}
        label={t('requests.action.assign')}
        accessibilityLabel={t('dashboard.assignTo', { name: responder.displayName })}
        busy={busy}
        onPress={onAssign}
        style={{ minWidth: 96, maxWidth: '45%' }}
      />
    </Row>
  );
}

interface CandidatesProps {
  requestIds: string[];
  onAssign: (responder: Responder) => Promise<unknown>;
}

/** Who could take these requests, best suited first. */
export function Candidates({ requestIds, onAssign }: CandidatesProps) {
  const t = useT();
  const best = useRef<View>(null);
  const [showsAll, setShowsAll] = useState(false);
  const [askedId, setAskedId] = useState<string>();
  const query = useRouteQuery(
    listCandidatesRoute,
    { query: { requests: requestIds.join(',') } },
    { keepPrevious: true, live: coordinatorSources(['responder', 'assignment']) },
  );
  useKeys({ 'Mod+Enter': () => best.current?.focus() });

  async function assign(responder: Responder) {
    if (askedId) return;
    setAskedId(responder.id);
    await onAssign(responder);
    setAskedId(undefined);
  }

  const km = DISTANCES_KM.assignment;
  const candidates = query.data?.candidates ?? [];
  const shown = showsAll ? candidates : candidates.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t('dashboard.candidates', { km })}>
      {!query.data && <QueryState query={query} />}
      {query.data && shown.length === 0 && <Text muted>{t('dashboard.noCandidates', { km })}</Text>}
      {shown.length > 0 && (
        <Stack gap="sm" role="list" aria-label={t('dashboard.candidates', { km })}>
          {shown.map((candidate, index) => (
            <CandidateRow
              key={candidate.responder.id}
              candidate={candidate}
              buttonRef={index === 0 ? best : undefined}
              busy={askedId === candidate.responder.id}
              onAssign={() => assign(candidate.responder)}
            />
          ))}
        </Stack>
      )}
      {shown.length < candidates.length && (
        <Button
          variant="link"
          label={t('ui.showMore')}
          style={{ alignSelf: 'flex-start' }}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
