import type { IntakeEntry } from '@relief/domain/intake/routes';
import { phoneDigits } from '@relief/domain/phone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';

import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { callNumber } from '../../platform/links';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';

/** Who asked and what they said: all that a coordinator has to find the place from. */
export function EntrySummary({ entry }: { entry: IntakeEntry }) {
  const { name, phone, texts, liveRequest } = entry;
  const navigator = useNavigator();
  const t = useT();
  const format = useFormat();
  return (
    <Card>
      {name ? <Fact icon={User} label={t('intake.caller')} text={name} /> : null}
      {texts.map(({ body, at }, position) => (
        <Fact key={position} icon={MessageSquare} label={format.dateTime(at)} text={body} />
      ))}
      {texts.length === 0 && <Fact icon={MessageSquare} muted text={t('intake.noText')} />}
      {phone ? (
        <Button
          variant="secondary"
          icon={Phone}
          label={t('intake.call', { phone })}
          onPress={() => void callNumber((phone.startsWith('+') ? '+' : '') + phoneDigits(phone))}
        />
      ) : null}
      {liveRequest && (
        <Button
          variant="secondary"
          label={t('textMessages.liveRequest', { reference: liveRequest.reference })}
          onPress={() => navigator.open('Request', { id: liveRequest.id })}
        />
      )}
    </Card>
  );
}
