import { updateProfileRoute } from '@relief/domain/accounts/routes';
import type { User } from '@relief/domain/accounts/user';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { View } from 'react-native';

import { useRouteAction } from '../../data/useRouteAction';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { FormChoice, FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Stack';
import { ChangePasswordDialog } from './ChangePasswordDialog';
import { PhoneField } from './fields';
import { PendingNotice } from './PendingNotice';
import { RecoveryCodeDialog } from './RecoveryCodeDialog';
import { userTypeOptions } from './userTypeOptions';

const SWITCHABLE_TYPES = updateProfileRoute.body.shape.userType.unwrap().options;

export default function ProfileScreen() {
  const { user } = useSession();
  return user && <Profile key={user.id} user={user} />;
}

function Profile({ user }: { user: User }) {
  const t = useT();
  const { updateUser } = useSession();
  const update = useRouteAction(updateProfileRoute);
  const userType = SWITCHABLE_TYPES.find((type) => type === user.userType);
  const form = useZodForm(updateProfileRoute.body, {
    displayName: user.displayName,
    phone: user.phone ?? '',
    userType,
  });
  const { control, handleSubmit } = form;
  useLeaveGuard(form);

  const submit = handleSubmit(async (body) => {
    const result = await update.run({ body });
    if (!result.ok) return;
    updateUser(result.value);
    form.reset(form.getValues());
    showToast(t('profile.saved'));
  });

  const footer = (
    <>
      {update.failure && <Notice tone="danger" message={update.failure.message} />}
      <Button label={t('ui.save')} busy={update.isRunning} onPress={submit} />
    </>
  );
  return (
    <Screen
      title={t('profile.title')}
      subtitle={t('profile.signInName', { name: user.name })}
      footer={footer}
    >
      {!user.approved && <PendingNotice user={user} />}
      <FormText
        control={control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
      />
      <PhoneField control={control} name="phone" />
      {userType && (
        <FormChoice
          control={control}
          name="userType"
          label={t('accounts.userType')}
          hint={t('profile.userTypeHint')}
          options={userTypeOptions(SWITCHABLE_TYPES, t)}
        />
      )}
      <Security user={user} />
    </Screen>
  );
}

function Security({ user }: { user: User }) {
  const t = useT();
  const [dialog, setDialog] = useState<'recovery' | 'password'>();
  const close = () => setDialog(undefined);
  return (
    <Section title={t('profile.security')}>
      <View>
        <ListRow
          flush
          chevron
          icon={LifeBuoy}
          title={t('recovery.code')}
          subtitle={t(user.hasRecoveryCode ? 'recovery.hasOne' : 'recovery.hasNone')}
          onPress={() => setDialog('recovery')}
        />
        <ListRow
          flush
          chevron
          icon={KeyRound}
          title={t('profile.changePassword')}
          onPress={() => setDialog('password')}
        />
      </View>
      {dialog === 'recovery' && <RecoveryCodeDialog user={user} onClose={close} />}
      {dialog === 'password' && <ChangePasswordDialog onClose={close} />}
    </Section>
  );
}
