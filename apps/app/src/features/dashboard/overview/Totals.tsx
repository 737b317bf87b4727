import type { DashboardCounts } from '@relief/domain/dashboard/routes';

import { useT } from '../../../i18n/useT';
import { Stat, StatRow } from '../../../ui/Stat';

/** Holds a figure's place until it has loaded. */
const UNKNOWN = '–';

/** `brief` leaves the three that fit on one line of a phone. */
export function Totals({
  counts,
  brief,
}: {
  counts: DashboardCounts | undefined;
  brief?: boolean;
}) {
  const t = useT();
  const critical = counts?.byUrgency.life_threatening;
  return (
    <StatRow>
      <Stat label={t('requestState.open')} value={counts?.byState.open ?? UNKNOWN} />
      <Stat
        label={t(brief ? 'urgency.life_threatening' : 'dashboard.criticalOpen')}
        value={critical ?? UNKNOWN}
        danger={Boolean(critical)}
      />
      {!brief && (
        <>
          <Stat label={t('requestState.claimed')} value={counts?.byState.claimed ?? UNKNOWN} />
          <Stat label={t('requestState.en_route')} value={counts?.byState.en_route ?? UNKNOWN} />
          <Stat
            label={t('dashboard.lastDay', { state: t('requestState.fulfilled') })}
            value={counts?.byState.fulfilled ?? UNKNOWN}
          />
        </>
      )}
      <Stat
        label={t('dashboard.respondersAvailable')}
        value={counts?.respondersAvailable ?? UNKNOWN}
      />
    </StatRow>
  );
}
