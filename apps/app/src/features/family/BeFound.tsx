import { getSharingRoute, listNameRoute, makeLinkRoute } from '@relief/domain/family/routes';
import { userChannel } from '@relief/domain/live/channels';
import { personName } from '@relief/domain/messages/person-name';
import Share2 from 'lucide-react-native/icons/share-2';

import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useSession } from '../../data/useSession';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { shareLink } from '../../platform/share';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Section } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { ReportIcon } from '../moderation';
import { statusLink } from './useShareStatus';
import { WithdrawButton } from './WithdrawButton';

export function BeFound() {
  const t = useT();
  const format = useFormat();
  const { user } = useSession();
  const live = user ? { channel: userChannel(user.id) } : [];
  const query = useRouteQuery(getSharingRoute, {}, { live });
  if (!query.data) return <QueryState query={query} />;
  const { listedName, linkSecret, followers } = query.data;
  return (
    <>
      <Section title={t('family.byLink')}>
        <Text>{t('family.linkAbout')}</Text>
        {linkSecret ? <Link secret={linkSecret} /> : <MakeLink />}
      </Section>
      <Section title={t('family.byName')}>
        <Text>
          {listedName ? t('family.listedAs', { name: listedName }) : t('family.notListed')}
        </Text>
        {listedName ? <WithdrawButton step="unlist" /> : <NameForm />}
      </Section>
      {followers.length > 0 && (
        <Section title={t('family.followers')}>
          {followers.map(({ id, person, since }) => (
            <ListRow
              key={id}
              flush
              title={personName(person, t)}
              subtitle={format.ago(since)}
              trailing={<ReportIcon subject={{ type: 'follower', id }} person={person} />}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function NameForm() {
  const t = useT();
  const { run, isRunning, failure } = useRouteAction(listNameRoute);
  const { control, handleSubmit } = useZodForm(listNameRoute.body, { name: '' });
  const submit = handleSubmit((body) => run({ body }));
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('family.nameLabel')}
        hint={t('family.nameHint')}
        autoComplete="name"
        error={failure?.message}
      />
      <Button variant="secondary" label={t('family.list')} busy={isRunning} onPress={submit} />
    </>
  );
}

function MakeLink() {
  const t = useT();
  const { run, isRunning, failure } = useRouteAction(makeLinkRoute);
  return (
    <>
      <Button label={t('family.makeLink')} busy={isRunning} onPress={() => run()} />
      <FieldError error={failure?.message} />
    </>
  );
}

function Link({ secret }: { secret: string }) {
  const t = useT();
  const { server } = useSession();
  const url = statusLink(server, secret);
  async function share() {
    const outcome = await shareLink(url);
    if (outcome === 'copied') showToast(t('family.copied'));
    if (outcome === 'unavailable') showToast(t('family.copyByHand'));
  }
  return (
    <>
      <TextField label={t('family.yourLink')} value={url} readOnly selectTextOnFocus />
      <Button icon={Share2} label={t('family.shareLink')} onPress={share} />
      <WithdrawButton step="revoke" />
    </>
  );
}
