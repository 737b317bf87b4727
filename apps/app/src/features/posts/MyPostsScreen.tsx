import { useState } from 'react';

import { useMyPosts } from '../../data/useMyPosts';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button, ButtonRow } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { PRESET_ICONS } from '../../ui/meanings';
import { QueryState } from '../../ui/QueryState';
import { RequestRow } from '../../ui/RequestRow';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Stack';

type Posts = ReturnType<typeof useMyPosts>;

export default function MyPostsScreen() {
  const t = useT();
  const navigator = useNavigator();
  const [page, setPage] = useState(0);
  const posts = useMyPosts(page);
  const { data } = posts;
  const unsentCount = posts.unsentRequests.length + posts.unsentStatuses.length;
  const sentCount = data ? data.requests.length + data.statuses.length : undefined;
  return (
    <Screen
      key={page}
      title={t('nav.myPosts')}
      padded={false}
      banner={<SavedCopyNotice query={posts} />}
      footer={
        (page > 0 || data?.more) && (
          <ButtonRow>
            <Button
              grow
              variant="secondary"
              label={t('posts.newer')}
              disabled={page === 0}
              onPress={() => setPage(page - 1)}
            />
            <Button
              grow
              variant="secondary"
              label={t('posts.older')}
              disabled={!data?.more}
              onPress={() => setPage(page + 1)}
            />
          </ButtonRow>
        )
      }
    >
      {page === 0 && unsentCount > 0 && <UnsentPosts {...posts} />}
      {data ? <SentPosts {...data} /> : <QueryState query={posts} />}
      {unsentCount === 0 && sentCount === 0 && (
        <EmptyState
          title={t('posts.emptyTitle')}
          message={t('posts.emptyMessage')}
          action={{ label: t('statuses.askForHelp'), onPress: () => navigator.open('NewRequest') }}
        />
      )}
    </Screen>
  );
}

function UnsentPosts({ unsentRequests, unsentStatuses }: Posts) {
  const t = useT();
  const format = useFormat();
  const navigator = useNavigator();
  const standing = (state: string) =>
    t(state === 'refused' ? 'posts.refused' : 'posts.savedOnDevice');
  return (
    <Section inset title={t('posts.unsent')}>
      {unsentRequests.map(({ id, input, state, writtenAt }) => (
        <RequestRow
          key={id}
          request={input.body}
          note={standing(state)}
          detail={format.age(writtenAt)}
          onPress={() => navigator.open('Request', { id })}
        />
      ))}
      {unsentStatuses.map(({ id, input: { body }, state, writtenAt }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={PRESET_ICONS[body.preset]} />}
          title={t(`preset.${body.preset}`)}
          subtitle={standing(state)}
          detail={format.age(writtenAt)}
          onPress={() => navigator.open('Outbox')}
        />
      ))}
    </Section>
  );
}

function SentPosts({ requests, statuses }: NonNullable<Posts['data']>) {
  const t = useT();
  const format = useFormat();
  const navigator = useNavigator();
  return (
    <>
      {requests.length > 0 && (
        <Section inset title={t('posts.requests')}>
          {requests.map((request) => (
            <RequestRow
              key={request.id}
              request={request}
              note={
                request.onBehalfOf ? t('requests.askedFor', request.onBehalfOf) : request.reference
              }
              detail={format.age(request.waitingSince)}
              flag={t(`requestState.${request.state}`)}
              onPress={() => navigator.open('Request', { id: request.id })}
            />
          ))}
        </Section>
      )}
      {statuses.length > 0 && (
        <Section inset title={t('posts.statuses')}>
          {statuses.map(({ id, preset, note, current, writtenAt }) => (
            <ListRow
              key={id}
              leading={<IconTile icon={PRESET_ICONS[preset]} />}
              title={t(`preset.${preset}`)}
              subtitle={note ?? undefined}
              detail={format.age(writtenAt)}
              flag={current ? t('posts.current') : undefined}
              onPress={() => navigator.open('Status', { id })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
