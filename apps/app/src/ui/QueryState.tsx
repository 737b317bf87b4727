import { useT } from '../i18n/useT';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryStateProps {
  query: { failure?: { kind: string; message: string } | null; refetch: () => unknown };
}

/** What stands in for a query's data until it has some: loading, offline or the error. */
export function QueryState({ query: { failure, refetch } }: QueryStateProps) {
  const t = useT();
  if (!failure) return <LoadingState />;
  const offline = failure.kind === 'unreachable';
  return (
    <ErrorState
      message={offline ? t('ui.offlineMessage') : failure.message}
      offline={offline}
      onRetry={() => void refetch()}
    />
  );
}
