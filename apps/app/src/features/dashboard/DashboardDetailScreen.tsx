import NotFoundScreen from '../../navigation/NotFoundScreen';
import { useNavigator } from '../../navigation/useNavigator';
import { Detail } from './Detail';
import { isSomething, NOTHING, type Selection } from './selection';

/** On a phone an entry opens on top of the dashboard, so that Back returns to its place in the list. */
export default function DashboardDetailScreen(selection: Selection) {
  const navigator = useNavigator();
  if (!isSomething(selection)) return <NotFoundScreen />;
  return (
    <Detail
      selection={selection}
      onSelect={(next) => navigator.setParams({ ...NOTHING, ...next })}
      onClose={navigator.back}
    />
  );
}
