import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryStateProps {
  query: { failure?: { kind: string; message: string } | null; refetch: () => unknown };
}

/** What stands in for a query's data until it has some: loading, offline or the error. */
export function QueryState({ query: { failure, refetch } }: QueryStateProps) {
  if (!failure) return <LoadingState />;
  return (
    <ErrorState
      message={failure.message}
      offline={failure.kind === 'unreachable'}
      onRetry={() => void refetch()}
    />
  );
}
