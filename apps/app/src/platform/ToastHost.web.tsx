import type { Toaster as BurntToaster } from 'burnt/web';
import { type ComponentProps, type ComponentType, lazy, Suspense } from 'react';

// Fetched after the first screen. Nothing depends on a toast, so the app carries on without them.
const Toaster = lazy<ComponentType<ComponentProps<typeof BurntToaster>>>(() =>
  Promise.all([import('burnt/web'), import('burnt')]).then(
    ([web]) => ({ default: web.Toaster }),
    () => ({ default: () => null }),
  ),
);

/** Over the screen's title and clear of its Back button, where it hides least. */
const OVER_TITLE = { top: 6, left: 48, right: 48 };
/** Taps go through a toast to whatever it covers. */
const TOAST_STYLE = {
  pointerEvents: 'none',
  fontSize: '0.875rem',
  padding: '11px 14px',
  fontFamily: 'inherit',
  borderRadius: 12,
} as const;

export function ToastHost() {
  return (
    <Suspense>
      <Toaster
        position="top-center"
        theme="system"
        invert
        visibleToasts={1}
        offset={OVER_TITLE}
        mobileOffset={OVER_TITLE}
        toastOptions={{ style: TOAST_STYLE }}
      />
    </Suspense>
  );
}
