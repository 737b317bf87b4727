import Phone from 'lucide-react-native/icons/phone';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { useRequest } from '../../data/useRequest';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { announce } from '../../platform/announce';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { FieldError } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { Section, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export interface TakenCall {
  /** The id of its request. */
  id: string;
  name: string;
}

/** The server makes the reference, so a call that is taken offline has none until it is sent. */
export function ReadBack({ call: { id, name } }: { call: TakenCall }) {
  const t = useT();
  const navigator = useNavigator();
  const { data, unsent } = useRequest(id);
  const reference = data?.reference;
  useEffect(() => {
    if (reference) announce(t('calls.readBackAloud', { reference: reference.split('').join(' ') }));
  }, [reference, t]);

  return (
    <Card variant="attention" testID="read-back">
      <Text variant="label" muted>
        {reference ? t('calls.readBack', { name }) : name}
      </Text>
      {reference ? (
        <Text selectable variant="display" style={{ letterSpacing: 3, writingDirection: 'ltr' }}>
          {reference}
        </Text>
      ) : (
        <Text>{t(unsent ? 'calls.notSent' : 'ui.loading')}</Text>
      )}
      <FieldError error={unsent?.refusal?.message} />
      <Button
        variant="secondary"
        label={t(reference ? 'requests.action.assign' : 'requests.open')}
        onPress={() =>
          reference
            ? navigator.open('Dashboard', { request: id })
            : navigator.open('Request', { id })
        }
      />
    </Card>
  );
}

function EarlierCall({ call: { id, name } }: { call: TakenCall }) {
  const t = useT();
  const navigator = useNavigator();
  const { data, unsent } = useRequest(id);
  return (
    <ListRow
      flush
      title={name}
      subtitle={data ? t(`requestState.${data.state}`) : unsent && t('calls.waiting')}
      flag={data?.reference}
      onPress={() => navigator.open('Request', { id })}
    />
  );
}

/** The calls of this sitting, newest first. */
export function CallLog({ calls: [latest, ...earlier] }: { calls: TakenCall[] }) {
  const t = useT();
  if (!latest) {
    return <EmptyState icon={Phone} title={t('calls.none')} message={t('calls.noneHint')} />;
  }
  return (
    <ScrollView>
      <Stack padded gap="lg">
        <ReadBack key={latest.id} call={latest} />
        {earlier.length > 0 && (
          <Section title={t('calls.earlier')}>
            <Stack gap="none">
              {earlier.map((call) => (
                <EarlierCall key={call.id} call={call} />
              ))}
            </Stack>
          </Section>
        )}
      </Stack>
    </ScrollView>
  );
}
