import { useEffect } from 'react';

import { useOutbox } from '../../data/useOutbox';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import NotFoundScreen from '../../navigation/NotFoundScreen';
import { useNavigator } from '../../navigation/useNavigator';
import { CAN_CHOOSE_SERVER, DEFAULT_SERVER } from '../../platform/defaultServer';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { serverForm, toServerOrigin } from './serverAddress';

/** `url` comes from a `reliefmap://server?url=…` link. It fills the form, and never switches. */
export default function ChooseServerScreen({ url }: { url?: string }) {
  return CAN_CHOOSE_SERVER ? <ServerForm key={url} offered={url} /> : <NotFoundScreen />;
}

function ServerForm({ offered }: { offered: string | undefined }) {
  const t = useT();
  const confirm = useConfirm();
  const { back, restart } = useNavigator();
  const session = useSession();
  const { user, server } = session;
  const count = useOutbox().items.length;
  const { control, handleSubmit, setValue } = useZodForm(serverForm, {
    address: offered ?? server,
  });

  // The link that launched the app is followed again when the app restarts on the new server.
  const isDone = offered !== undefined && toServerOrigin(offered) === server;
  useEffect(() => {
    if (isDone) restart(user ? 'Map' : 'Welcome');
  }, [isDone, user, restart]);

  const submit = handleSubmit(async ({ address }) => {
    if (address === server) return back();
    const warnings = [
      count > 0 && t('accounts.unsent', { count }),
      address.startsWith('http:') && t('server.unencrypted'),
    ];
    const agreed = await confirm({
      title: t('server.question', { server: address }),
      warning: warnings.filter(Boolean).join('\n'),
      message: t('server.consequences'),
      confirmLabel: t('server.confirm'),
    });
    if (agreed) await session.changeServer(address);
  });

  return (
    <Screen title={t('server.title')} footer={<Button label={t('server.use')} onPress={submit} />}>
      {offered ? <Notice tone="warning" message={t('server.offered')} /> : null}
      <Text muted>{t('server.about', { server })}</Text>
      <FormText
        control={control}
        name="address"
        label={t('server.address')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {server !== DEFAULT_SERVER && (
        <Button
          label={t('server.default')}
          variant="link"
          onPress={() => setValue('address', DEFAULT_SERVER)}
        />
      )}
    </Screen>
  );
}
