import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Tabs } from '../../ui/Tabs';
import { AlertFeeds } from './AlertFeeds';
import { AuditLog } from './AuditLog';
import { FeedbackInbox } from './FeedbackInbox';
import { SetupList } from './SetupList';
import { UserList } from './UserList';

const TABS = ['setup', 'pending', 'all', 'alerts', 'feedback', 'audit'] as const;

export default function AdminScreen({ tab }: { tab?: string }) {
  const t = useT();
  const { setParams } = useNavigator();
  const shown = TABS.find((name) => name === tab) ?? 'setup';
  return (
    <Screen title={t('nav.admin')} padded={false}>
      <Stack padded>
        <Tabs
          label={t('admin.show')}
          value={shown}
          onChange={(name) => setParams({ tab: name })}
          options={TABS.map((value) => ({ value, label: t(`admin.tab.${value}`) }))}
        />
      </Stack>
      {shown === 'setup' && <SetupList />}
      {(shown === 'pending' || shown === 'all') && <UserList key={shown} show={shown} />}
      {shown === 'alerts' && <AlertFeeds />}
      {shown === 'feedback' && <FeedbackInbox />}
      {shown === 'audit' && <AuditLog />}
    </Screen>
  );
}
