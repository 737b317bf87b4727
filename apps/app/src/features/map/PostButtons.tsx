import Check from 'lucide-react-native/icons/check';
import Siren from 'lucide-react-native/icons/siren';

import { useConnection } from '../../data/useConnection';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button, ButtonRow } from '../../ui/Button';

export function PostButtons() {
  const t = useT();
  const navigator = useNavigator();
  const { user } = useSession();
  const { online } = useConnection();
  const askForHelp = (
    <Button
      grow
      variant="danger"
      icon={Siren}
      label={t('map.askForHelp')}
      onPress={() => navigator.open('NewRequest')}
    />
  );

  // Nobody can sign in without a signal, but a request can be written and kept for later.
  if (!user && !online) return <ButtonRow>{askForHelp}</ButtonRow>;
  if (!user) return <Button label={t('map.join')} onPress={() => navigator.open('SignUp')} />;
  return (
    <ButtonRow>
      <Button
        grow
        variant="secondary"
        icon={Check}
        label={t('map.postStatus')}
        onPress={() => navigator.open('PostStatus')}
      />
      {askForHelp}
    </ButtonRow>
  );
}
