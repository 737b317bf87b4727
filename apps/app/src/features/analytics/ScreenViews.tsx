import { useEffect } from 'react';

import { useTrack } from './useTrack';

/** Reports a screen's name, and never its params or URL. */
export function ScreenViews({ screen }: { screen: string }) {
  const track = useTrack();
  useEffect(() => track('$screen', { $screen_name: screen }), [track, screen]);
  return null;
}
