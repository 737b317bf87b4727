import { type ComponentType, lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { downloadLater } from '../../platform/downloads';

const LiveMapPane = lazy<ComponentType<{ still: boolean }>>(() =>
  downloadLater(() => import('./LiveMapPane')).then(
    (loaded) => ({ default: loaded.LiveMapPane }),
    () => ({ default: () => null }),
  ),
);

/** The public map as a live picture. Its screen works before its code has arrived, or without. */
export function MapPreview() {
  return (
    <ErrorBoundary fallback={null}>
      <Suspense>
        <LiveMapPane still />
      </Suspense>
    </ErrorBoundary>
  );
}
