import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

// Fetched after the first screen. Nothing depends on a toast, so the app carries on without them.
const Toaster = lazy(async () => {
  const [web] = await Promise.all([import('burnt/web'), import('burnt')]);
  return { default: web.Toaster };
});

const BELOW_HEADER = { top: 68 };
/** Taps go through a toast to whatever it covers. */
const TOAST_STYLE = { pointerEvents: 'none', fontSize: 16, borderRadius: 12 } as const;

export function ToastHost() {
  return (
    <ErrorBoundary fallback={null}>
      <Suspense>
        <Toaster
          position="top-center"
          theme="system"
          invert
          offset={BELOW_HEADER}
          mobileOffset={BELOW_HEADER}
          toastOptions={{ style: TOAST_STYLE }}
        />
      </Suspense>
    </ErrorBoundary>
  );
}
