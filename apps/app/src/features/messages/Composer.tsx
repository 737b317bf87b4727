import { describeIssue } from '@relief/domain/messages/describe-issue';
import { sendMessageRoute } from '@relief/domain/threads/routes';
import Send from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';

import { useDraft } from '../../data/useDraft';
import { useQueue } from '../../data/useQueue';
import { useT } from '../../i18n/useT';
import { FieldError } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Row, Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';

export function Composer({ requestId }: { requestId: string }) {
  const t = useT();
  const queue = useQueue();
  const drafts = useDraft<string>(`message-${requestId}`);
  const [typed, setTyped] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const text = typed ?? drafts.draft ?? '';

  function write(next: string) {
    setTyped(next);
    setProblem(undefined);
    if (next) drafts.save(next);
    else drafts.clear();
  }

  async function send() {
    if (!text.trim()) return;
    const [issue] = sendMessageRoute.body.shape.body.safeParse(text).error?.issues ?? [];
    if (issue) return setProblem(describeIssue(issue, t));
    // Emptied first, so that a second tap has nothing to send.
    write('');
    const result = await queue('message', { params: { id: requestId }, body: { body: text } });
    if (result.ok) return;
    write(text);
    setProblem(result.failure.message);
  }

  return (
    <>
      <FieldError error={problem} />
      <Row align="flex-end">
        <Stack grow>
          <TextField
            label={t('threads.write')}
            hideLabel
            placeholder={t('threads.write')}
            multiline
            value={text}
            onChangeText={write}
          />
        </Stack>
        <IconButton
          variant="filled"
          icon={Send}
          directional
          label={t('threads.send')}
          onPress={send}
        />
      </Row>
    </>
  );
}
