import Signpost from 'lucide-react-native/icons/signpost';

import { useT } from '../i18n/useT';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { useNavigator } from './useNavigator';

export default function NotFoundScreen() {
  const t = useT();
  const { restart } = useNavigator();
  return (
    <Screen title={t('app.name')}>
      <EmptyState
        icon={Signpost}
        title={t('gate.notFoundTitle')}
        message={t('gate.notFoundMessage')}
        action={{ label: t('gate.toMap'), onPress: () => restart('Map') }}
      />
    </Screen>
  );
}
