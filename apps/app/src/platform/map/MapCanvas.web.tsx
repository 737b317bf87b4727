import { lazy, Suspense, useState } from 'react';

import { downloadLater } from '../downloads';
import { PlainMap } from './plain/PlainMap';
import type { MapCanvasProps } from './types';

type BrowserMapProps = MapCanvasProps & { onUnsupported: () => void };

const BrowserMap = lazy<React.ComponentType<BrowserMapProps>>(() =>
  downloadLater(() => import('./browser/BrowserMap')).then(
    (loaded) => ({ default: loaded.BrowserMap }),
    () => ({ default: PlainMap }),
  ),
);

/** The plain map serves while MapLibre downloads, if it cannot be fetched, and without WebGL. */
export function MapCanvas(props: MapCanvasProps) {
  const [supported, setSupported] = useState(true);
  if (!supported) return <PlainMap {...props} />;
  return (
    <Suspense fallback={<PlainMap {...props} />}>
      <BrowserMap {...props} onUnsupported={() => setSupported(false)} />
    </Suspense>
  );
}
