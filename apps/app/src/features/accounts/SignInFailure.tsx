import type { Failure } from '../../data/result';
import { useT } from '../../i18n/useT';
import { Notice } from '../../ui/Notice';

/** The server's own reason when it gave one, and one plain line for every kind of outage. */
export function SignInFailure({ failure }: { failure: Failure | null }) {
  const t = useT();
  if (!failure) return null;
  const isOutage =
    failure.code !== 'rate_limited' && ['unreachable', 'busy', 'failed'].includes(failure.kind);
  return <Notice tone="danger" message={isOutage ? t('accounts.unavailable') : failure.message} />;
}
