import { personName } from '@relief/domain/messages/person-name';
import { joinThreadRoute } from '@relief/domain/threads/routes';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Users from 'lucide-react-native/icons/users';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';

import { useRequest } from '../../data/useRequest';
import { useRouteAction } from '../../data/useRouteAction';
import { useThread } from '../../data/useThread';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { EmptyState } from '../../ui/EmptyState';
import { Fact } from '../../ui/Fact';
import { joinFacts } from '../../ui/joinFacts';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { requestTitle } from '../../ui/RequestRow';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MessageBubble, UnsentBubble } from './Bubbles';
import { Composer } from './Composer';

export default function MessagesScreen({ id }: { id: string }) {
  const t = useT();
  const thread = useThread(id);
  const { data: request } = useRequest(id);
  const scroll = useRef<ScrollView>(null);
  const isShutOut = thread.failure?.code === 'forbidden';
  // With no signal and no saved copy, a message can still be written.
  const canWrite = thread.data !== undefined || thread.failure?.kind === 'unreachable';
  const isEmpty = thread.data?.messages.length === 0 && thread.unsent.length === 0;

  return (
    <Screen
      title={t('threads.title')}
      subtitle={request && joinFacts(requestTitle(request, t), request.reference)}
      banner={<SavedCopyNotice query={thread} />}
      footer={canWrite && <Composer key={id} requestId={id} />}
      footerFollows={false}
      scrollRef={scroll}
    >
      {isShutOut && <ShutOut requestId={id} mayJoin={request?.standing.coordinator === true} />}
      {!thread.data && !isShutOut && <QueryState query={thread} />}
      {thread.data && <Fact muted icon={Lock} text={t('threads.audience')} />}
      {isEmpty && (
        <EmptyState
          icon={MessageSquare}
          title={t('threads.emptyTitle')}
          message={t('threads.emptyMessage')}
        />
      )}
      <Stack
        role="log"
        aria-live="polite"
        onLayout={() => scroll.current?.scrollToEnd({ animated: false })}
      >
        {thread.data && <Entries {...thread.data} />}
        {thread.unsent.map((item) => (
          <UnsentBubble key={item.id} item={item} />
        ))}
      </Stack>
    </Screen>
  );
}

/** Messages, and each person who joined, in the order that the server received them. */
function Entries({ messages, joined }: NonNullable<ReturnType<typeof useThread>['data']>) {
  const t = useT();
  const format = useFormat();
  const arrivals = joined.map(({ person, at }, index) => ({
    at,
    view: (
      <Text key={index} variant="label" muted center>
        {t('threads.joined', {
          name: personName(person, t),
          type: t(`userType.${person.userType}`),
          time: format.ago(at),
        })}
      </Text>
    ),
  }));
  const bubbles = messages.map((message) => ({
    at: message.sentAt,
    view: <MessageBubble key={message.id} message={message} />,
  }));
  return [...arrivals, ...bubbles]
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at))
    .map(({ view }) => view);
}

function ShutOut({ requestId, mayJoin }: { requestId: string; mayJoin: boolean }) {
  const t = useT();
  const navigator = useNavigator();
  const join = useRouteAction(joinThreadRoute);
  const params = { id: requestId };
  if (!mayJoin) {
    return (
      <EmptyState
        icon={Lock}
        title={t('threads.privateTitle')}
        message={t('threads.privateMessage')}
        action={{ label: t('requests.open'), onPress: () => navigator.replace('Request', params) }}
      />
    );
  }
  return (
    <>
      {join.failure && <Notice tone="danger" message={join.failure.message} />}
      <EmptyState
        icon={Users}
        title={t('threads.joinTitle')}
        message={t('threads.joinMessage')}
        action={{ label: t('threads.join'), onPress: () => join.run({ params }) }}
      />
    </>
  );
}
