import { followRoute, unfollowRoute, type WayIn } from '@relief/domain/family/routes';

import { useRouteAction } from '../../data/useRouteAction';
import { useT } from '../../i18n/useT';
import { showToast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/Field';
import { space } from '../../ui/theme';

export function FollowButton({ way, name }: { way: WayIn; name: string }) {
  const t = useT();
  const { run, isRunning, failure } = useRouteAction(followRoute);
  async function follow() {
    if ((await run({ body: way })).ok) showToast(t('family.followed'));
  }
  return (
    <>
      <Button
        label={t('family.follow')}
        accessibilityLabel={t('family.followNamed', { name })}
        busy={isRunning}
        onPress={follow}
      />
      <FieldError error={failure?.message} />
    </>
  );
}

export function UnfollowButton({ id, name }: { id: string; name: string }) {
  const t = useT();
  const { run, isRunning, failure } = useRouteAction(unfollowRoute);
  return (
    <>
      <Button
        variant="link"
        style={{ alignSelf: 'flex-start', marginVertical: -space.md }}
        label={t('family.unfollow')}
        accessibilityLabel={t('family.unfollowNamed', { name })}
        busy={isRunning}
        onPress={() => run({ params: { id } })}
      />
      <FieldError error={failure?.message} />
    </>
  );
}
