import { useMemo } from 'react';

import { useIsWide } from '../../ui/useIsWide';
import { NarrowDashboard } from './NarrowDashboard';
import type { Selection } from './selection';
import { useChoices, type Choices } from './useChoices';
import { useDashboard } from './useDashboard';
import { WideDashboard } from './WideDashboard';

/** Renders at each answer of the server, while its props stay the same. */
function LiveDashboard({ choices, selection }: { choices: Choices; selection: Selection }) {
  const dashboard = useDashboard(choices);
  const Layout = useIsWide() ? WideDashboard : NarrowDashboard;
  return useMemo(
    () => <Layout dashboard={dashboard} selection={selection} />,
    [Layout, dashboard, selection],
  );
}

export default function DashboardScreen(selection: Selection) {
  return <LiveDashboard choices={useChoices()} selection={selection} />;
}
