import { listUsersRoute, type ManagedUser } from '@relief/domain/admin/routes';
import { TEXT_LENGTHS } from '@relief/domain/limits';
import Search from 'lucide-react-native/icons/search';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useDeferredValue, useState } from 'react';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { joinFacts } from '../../ui/joinFacts';
import { ListRow } from '../../ui/ListRow';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { UserDialog, type Step } from './UserDialog';

export function UserList({ show }: { show: 'pending' | 'all' }) {
  const t = useT();
  const format = useFormat();
  const [page, turnTo] = useState(0);
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState<{ user: ManagedUser; step?: Step }>();
  const search = useDeferredValue(typed);
  const query = useRouteQuery(
    listUsersRoute,
    { query: { show, search, page } },
    { keepPrevious: true },
  );

  const describe = (user: ManagedUser) =>
    joinFacts(
      t(`userType.${user.userType}`),
      user.admin && t('admin.isAdmin'),
      user.verified && t('admin.isVerified'),
      !user.approved && t('admin.isPending'),
      t('admin.joined', { ago: format.ago(user.createdAt) }),
    );
  const approveButton = (user: ManagedUser) => (
    <Button
      label={t('admin.action.approve')}
      accessibilityLabel={t('admin.approveNamed', { name: user.name })}
      onPress={() => setOpened({ user, step: 'approve' })}
    />
  );
  const empty =
    show === 'pending' ? (
      <EmptyState
        icon={UserCheck}
        title={t('admin.noPendingTitle')}
        message={t('admin.noPendingMessage')}
      />
    ) : (
      <EmptyState icon={Search} title={t('admin.noUsersTitle')} />
    );

  return (
    <>
      {show === 'all' && (
        <Stack padded>
          <TextField
            icon={Search}
            label={t('admin.search')}
            maxLength={TEXT_LENGTHS.name}
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              turnTo(0);
            }}
          />
        </Stack>
      )}
      {!query.data && <QueryState query={query} />}
      {query.data?.users.length === 0 && empty}
      {query.data?.users.map((user) => (
        <ListRow
          key={user.id}
          title={user.name}
          subtitle={describe(user)}
          flag={user.suspended ? t('admin.isSuspended') : undefined}
          trailing={show === 'pending' && approveButton(user)}
          chevron={show === 'all'}
          onPress={() => setOpened({ user })}
        />
      ))}
      <Pager paging={query.data && { page, turnTo, more: query.data.more }} />
      {opened && <UserDialog {...opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
