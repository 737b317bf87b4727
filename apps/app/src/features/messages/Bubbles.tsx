import type { OutboxItem } from '@relief/client/outbox/item';
import { personName } from '@relief/domain/messages/person-name';
import type { Message } from '@relief/domain/threads/routes';
import { View } from 'react-native';

import { useOutbox } from '../../data/useOutbox';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { joinFacts } from '../../ui/joinFacts';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { useLingering } from '../../ui/useLingering';
import { ReportIcon } from '../moderation';

export function MessageBubble({
  message: { id, sender, mine, body, writtenAt },
}: {
  message: Message;
}) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const who = mine
    ? t('threads.sent')
    : joinFacts(personName(sender, t), t(`userType.${sender.userType}`));
  return (
    <View style={[styles.entry, mine && styles.own]}>
      <Row gap="none" style={styles.line}>
        <View style={[styles.bubble, mine && styles.sent]}>
          <Text selectable color={mine ? 'onPrimary' : 'text'}>
            {body}
          </Text>
        </View>
        {!mine && <ReportIcon subject={{ type: 'message', id }} person={sender} />}
      </Row>
      <Text variant="small" muted>
        {joinFacts(who, format.ago(writtenAt))}
      </Text>
    </View>
  );
}

/** Drawn as an outline, so that it cannot be taken for one that has arrived. */
export function UnsentBubble({ item: { id, input, refusal } }: { item: OutboxItem<'message'> }) {
  const t = useT();
  const styles = useStyles();
  const outbox = useOutbox();
  const isSlow = useLingering(true);
  return (
    <View style={[styles.entry, styles.own]}>
      <View style={[styles.bubble, styles.unsent]}>
        <Text selectable>{input.body.body}</Text>
      </View>
      {refusal ? (
        <>
          <Text role="alert" variant="label" color="danger">
            {t('threads.refused', { reason: refusal.message })}
          </Text>
          <Row gap="lg">
            <Button variant="link" label={t('threads.retry')} onPress={() => outbox.retry(id)} />
            <Button
              variant="link"
              label={t('threads.discard')}
              onPress={() => outbox.withdraw(id)}
            />
          </Row>
        </>
      ) : (
        <Text variant="small" muted>
          {t(isSlow ? 'threads.waiting' : 'threads.sending')}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: { maxWidth: '86%', alignSelf: 'flex-start', alignItems: 'flex-start', gap: 2 },
  own: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  line: { maxWidth: '100%' },
  bubble: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.selected,
  },
  sent: { backgroundColor: colors.primary },
  unsent: { borderStyle: 'dashed', borderColor: colors.border, backgroundColor: colors.background },
}));
