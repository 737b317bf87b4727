import { personName } from '@relief/domain/messages/person-name';
import { blockRoute, getSubjectRoute, reportRoute } from '@relief/domain/moderation/routes';
import { REPORT_REASONS, subjectSchema, type Subject } from '@relief/domain/moderation/subject';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Fact } from '../../ui/Fact';
import { FieldError } from '../../ui/Field';
import { FormChoice, FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { UnblockButton } from './UnblockButton';

export default function ReportScreen(params: { type: string; id: string }) {
  const t = useT();
  const { data: subject } = subjectSchema.safeParse(params);
  if (subject) return <ReportOrBlock key={subject.id} subject={subject} />;
  return (
    <Screen title={t('moderation.more')}>
      <EmptyState title={t('gate.notFoundTitle')} message={t('gate.notFoundMessage')} />
    </Screen>
  );
}

function ReportOrBlock({ subject }: { subject: Subject }) {
  const t = useT();
  const query = useRouteQuery(getSubjectRoute, { query: subject });
  // A block can put its own subject out of reach, as it does a follower.
  const [known, setKnown] = useState(query.data);
  if (query.data && query.data !== known) setKnown(query.data);
  const name = known && personName(known.person, t);
  return (
    <Screen
      title={t('moderation.more')}
      subtitle={name && t(`moderation.subject.${subject.type}`, { name })}
    >
      {!name && <QueryState query={query} />}
      {query.data && <ReportForm subject={subject} />}
      {name && known.mayBlock && (
        <BlockCard subject={subject} name={name} blockId={known.blockId} isGone={!query.data} />
      )}
    </Screen>
  );
}

function ReportForm({ subject }: { subject: Subject }) {
  const t = useT();
  const [isSent, setSent] = useState(false);
  const { run, isRunning, failure } = useRouteAction(reportRoute);
  const { control, handleSubmit } = useZodForm(reportRoute.body, { ...subject, note: '' });
  const send = handleSubmit(async (body) => setSent((await run({ body })).ok));
  if (isSent) return <Notice tone="info" message={t('moderation.sent')} />;
  return (
    <>
      <FormChoice
        control={control}
        name="reason"
        label={t('moderation.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`moderation.reason.${value}`) }))}
      />
      <FormText control={control} name="note" label={t('moderation.note')} multiline />
      <Fact muted icon={Lock} text={t('moderation.audience')} />
      {failure && <Notice tone="danger" message={failure.message} />}
      <Button label={t('moderation.send')} busy={isRunning} onPress={send} />
    </>
  );
}

interface BlockCardProps {
  subject: Subject;
  name: string;
  blockId: string | null;
  isGone: boolean;
}

function BlockCard({ subject, name, blockId, isGone }: BlockCardProps) {
  const t = useT();
  const [wasBlocked, setBlocked] = useState(false);
  const { run, isRunning, failure } = useRouteAction(blockRoute);
  const isBlocked = blockId !== null || (isGone && wasBlocked);
  return (
    <Card variant="outlined" gap="md">
      {isBlocked && (
        <Text role="status" variant="strong">
          {t('blocks.done', { name })}
        </Text>
      )}
      <Text>{t('blocks.about')}</Text>
      {blockId && <UnblockButton id={blockId} name={name} />}
      {!isBlocked && (
        <Button
          variant="secondary"
          icon={Ban}
          label={t('blocks.block', { name })}
          busy={isRunning}
          onPress={async () => setBlocked((await run({ body: subject })).ok)}
        />
      )}
      <FieldError error={failure?.message} />
    </Card>
  );
}
