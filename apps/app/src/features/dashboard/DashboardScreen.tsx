import { useIsWide } from '../../ui/useIsWide';
import { NarrowDashboard } from './NarrowDashboard';
import type { Selection } from './selection';
import { useDashboard } from './useDashboard';
import { WideDashboard } from './WideDashboard';

export default function DashboardScreen(selection: Selection) {
  const dashboard = useDashboard();
  const Layout = useIsWide() ? WideDashboard : NarrowDashboard;
  return <Layout dashboard={dashboard} selection={selection} />;
}
