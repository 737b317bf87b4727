import { userChannel } from '@relief/domain/live/channels';
import { personName } from '@relief/domain/messages/person-name';
import type { HelpRequest } from '@relief/domain/requests/request';
import { answerOfferRoute, listOffersRoute, type Offer } from '@relief/domain/threads/routes';

import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { Badge } from '../../ui/Badge';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/Field';
import { joinFacts } from '../../ui/joinFacts';
import { Row, Section } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, TARGET } from '../../ui/theme';
import { ReportIcon } from '../moderation';

/** Every offer for the request's owner; for anyone else, their own. */
export function useOffers({ id }: HelpRequest): Offer[] {
  const { user } = useSession();
  const { data } = useRouteQuery(
    listOffersRoute,
    { params: { id } },
    { enabled: user !== null, live: user ? { channel: userChannel(user.id) } : [] },
  );
  return data?.offers ?? [];
}

export function OfferList({ offers, canAnswer }: { offers: Offer[]; canAnswer: boolean }) {
  const t = useT();
  const own = offers.find((offer) => offer.mine);
  if (own) {
    return (
      <Section title={t('offers.yours')}>
        <Card variant="outlined" gap="xs">
          <Text>{own.note}</Text>
          <Text variant="small" muted>
            {t(own.state === 'admitted' ? 'offers.youAreIn' : 'offers.waiting')}
          </Text>
        </Card>
      </Section>
    );
  }
  const shown = offers.filter(({ state }) => canAnswer || state === 'admitted');
  if (shown.length === 0) return null;
  return (
    <Section title={t('offers.title')}>
      {shown.map((offer) => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
    </Section>
  );
}

function OfferCard({ offer: { id, helper, note, state } }: { offer: Offer }) {
  const t = useT();
  const answer = useRouteAction(answerOfferRoute);
  const name = personName(helper, t);
  const give = (given: 'admitted' | 'blocked') =>
    answer.run({ params: { id }, body: { state: given } });
  return (
    <Card variant={state === 'pending' ? 'attention' : 'outlined'}>
      <Row wrap style={{ minHeight: TARGET, marginVertical: -space.sm, marginEnd: -space.sm }}>
        <Text variant="strong" style={{ flexGrow: 1 }}>
          {joinFacts(name, t(`userType.${helper.userType}`))}
        </Text>
        {state !== 'pending' && <Badge label={t(`offers.state.${state}`)} />}
        <ReportIcon subject={{ type: 'offer', id }} person={helper} />
      </Row>
      {state !== 'blocked' && <Text selectable>{note}</Text>}
      {state === 'pending' && (
        <Text variant="small" muted>
          {t('offers.caution')}
        </Text>
      )}
      <FieldError error={answer.failure?.message} />
      <ButtonRow>
        {state !== 'blocked' && (
          <Button
            grow={state === 'pending'}
            variant={state === 'pending' ? 'secondary' : 'link'}
            label={t('offers.block')}
            accessibilityLabel={t('offers.blockName', { name })}
            disabled={answer.isRunning}
            onPress={() => give('blocked')}
          />
        )}
        {state !== 'admitted' && (
          <Button
            grow={state === 'pending'}
            variant={state === 'pending' ? 'primary' : 'link'}
            label={t('offers.admit')}
            accessibilityLabel={t('offers.admitName', { name })}
            disabled={answer.isRunning}
            onPress={() => give('admitted')}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
