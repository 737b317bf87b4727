import { listFollowingRoute, searchPeopleRoute } from '@relief/domain/family/routes';
import { userChannel } from '@relief/domain/live/channels';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { FormText } from '../../ui/form/fields';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { Section, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FollowButton, UnfollowButton } from './FollowButtons';
import { RelativeCard } from './RelativeCard';

export function FindPeople() {
  const t = useT();
  const [search, setSearch] = useState<{ name: string; round: number }>();
  const { control, handleSubmit } = useZodForm(searchPeopleRoute.body, { name: '' });
  const submit = handleSubmit(({ name }) => setSearch({ name, round: (search?.round ?? 0) + 1 }));
  return (
    <>
      <FormText
        control={control}
        name="name"
        icon={Search}
        label={t('family.searchLabel')}
        hint={t('family.searchHint')}
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={submit}
      />
      <Button variant="secondary" label={t('family.search')} onPress={submit} />
      {search && <Matches key={search.round} name={search.name} />}
      <Following />
    </>
  );
}

function Matches({ name }: { name: string }) {
  const t = useT();
  const query = useRouteQuery(searchPeopleRoute, { body: { name } }, { freshMs: 0 });
  if (!query.data) return <QueryState query={query} />;
  const { people, more } = query.data;
  return (
    <Stack aria-live="polite">
      {people.length === 0 && (
        <Notice title={t('family.noMatchTitle')} message={t('family.noMatchMessage')} />
      )}
      {people.map(({ listingId, ...relative }) => (
        <RelativeCard key={listingId} relative={relative}>
          {relative.followId && <Text muted>{t('family.followed')}</Text>}
          {!relative.followId && !relative.mine && (
            <FollowButton way={{ listingId }} name={relative.name} />
          )}
        </RelativeCard>
      ))}
      {more && <Notice message={t('family.moreMatches')} />}
    </Stack>
  );
}

function Following() {
  const t = useT();
  const { user } = useSession();
  const live = user ? { channel: userChannel(user.id) } : [];
  const query = useRouteQuery(listFollowingRoute, {}, { persist: true, live });
  const people = query.data?.people;
  return (
    <Section title={t('family.following')}>
      <SavedCopyNotice query={query} />
      {!people && <QueryState query={query} />}
      {people?.length === 0 && <Text muted>{t('family.followingNobody')}</Text>}
      {people?.map((relative) => (
        <RelativeCard key={relative.followId} relative={relative}>
          {relative.followId && <UnfollowButton id={relative.followId} name={relative.name} />}
        </RelativeCard>
      ))}
    </Section>
  );
}
