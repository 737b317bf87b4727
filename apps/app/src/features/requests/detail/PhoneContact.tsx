import { phoneDigits } from '@relief/domain/phone';
import type { HelpRequest } from '@relief/domain/requests/request';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, useEffectEvent, useState } from 'react';

import { useContact } from '../../../data/useContact';
import { useT } from '../../../i18n/useT';
import { callNumber } from '../../../platform/links';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Fact } from '../../../ui/Fact';
import { FieldError } from '../../../ui/Field';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

/** The digits that a dialler takes: the number up to any words, such as "ext. 12". */
function dialable(phone: string): string {
  const number = /\+?[^\p{L},;]*\p{Nd}/u.exec(phone)?.[0] ?? phone;
  return `${number.includes('+') ? '+' : ''}${phoneDigits(number)}`;
}

/** Each reading is logged, so the number is fetched only on a press. */
export function PhoneContact({ request }: { request: HelpRequest }) {
  const t = useT();
  const [isWanted, setWanted] = useState(false);
  const contact = useContact(request, isWanted && !request.phoneWithheld);
  const phone = contact.data?.phone;
  const [callFailed, setCallFailed] = useState(false);

  // An edit may have corrected the number that is on screen.
  const editedAt = request.history.filter(({ action }) => action === 'edited').at(-1)?.at;
  const readAgain = useEffectEvent((since: number) => {
    const mayDiffer = request.forSomeoneElse && !request.phoneWithheld;
    if (mayDiffer && contact.updatedAt && contact.updatedAt < since) void contact.refetch();
  });
  const isShown = phone !== undefined;
  useEffect(() => {
    if (isShown && editedAt) readAgain(Date.parse(editedAt));
  }, [isShown, editedAt]);

  const read = () => (isWanted ? void contact.refetch() : setWanted(true));

  // A coordinator is refused where there is no callback number: the author's own is not for them.
  const hasNone = request.phoneWithheld || phone === null || contact.failure?.code === 'forbidden';
  if (hasNone) return <Fact muted icon={Phone} text={t('requests.noPhone')} />;
  if (phone === undefined) {
    return (
      <Stack gap="xs">
        <Button
          variant="secondary"
          icon={Phone}
          label={t('requests.showPhone')}
          busy={contact.isLoading}
          onPress={read}
        />
        <FieldError error={contact.failure?.message} />
        {!request.standing.owner && (
          <Text variant="small" muted>
            {t('requests.showPhoneHint')}
          </Text>
        )}
      </Stack>
    );
  }
  return (
    <Card>
      <Row wrap spread>
        <Text selectable variant="heading" style={{ writingDirection: 'ltr' }}>
          {phone}
        </Text>
        <Button
          icon={Phone}
          label={t('requests.call')}
          onPress={async () => setCallFailed(!(await callNumber(dialable(phone))))}
        />
      </Row>
      <FieldError error={callFailed ? t('requests.cannotCall') : undefined} />
    </Card>
  );
}
