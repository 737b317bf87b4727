import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

// Fetched after the first screen. Nothing depends on a toast, so the app carries on without them.
const Toaster = lazy(async () => {
  const [web] = await Promise.all([import('burnt/web'), import('burnt')]);
  return { default: web.Toaster };
});

export function ToastHost() {
  return (
    <ErrorBoundary fallback={null}>
      <Suspense>
        <Toaster position="top-center" theme="system" />
      </Suspense>
    </ErrorBoundary>
  );
}
