import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button, ButtonRow } from '../../ui/Button';

export function SignInButtons() {
  const t = useT();
  const { open } = useNavigator();
  return (
    <ButtonRow>
      <Button
        grow
        label={t('accounts.signIn')}
        variant="secondary"
        onPress={() => open('SignIn')}
      />
      <Button grow label={t('accounts.signUp')} onPress={() => open('SignUp')} />
    </ButtonRow>
  );
}
