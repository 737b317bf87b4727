import type { HelpRequest } from '@relief/domain/requests/request';
import { StyleSheet } from 'react-native';

import { useMyRequests } from '../../data/useMyPosts';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Card } from '../../ui/Card';
import { joinFacts } from '../../ui/joinFacts';
import { ListRow } from '../../ui/ListRow';
import { space } from '../../ui/theme';

/** Coordinators follow the calls that they took on the dashboard. */
function waitingState({ state, standing }: HelpRequest) {
  const isWaiting = state === 'open' || state === 'claimed' || state === 'en_route';
  return isWaiting && !standing.coordinator ? state : undefined;
}

/** Whoever has asked for help opens the app to learn one thing: is anyone coming? */
export function OwnRequest() {
  const t = useT();
  const navigator = useNavigator();
  // Live requests come first, and the newest of those.
  const request = useMyRequests().data?.requests[0];
  const state = request && waitingState(request);
  if (!request || !state) return null;
  return (
    <Card variant="floating" style={styles.card}>
      <ListRow
        chevron
        title={joinFacts(t('map.yourRequest'), request.reference)}
        subtitle={t(`map.state.${state}`)}
        onPress={() => navigator.open('Request', { id: request.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: space.sm, overflow: 'hidden' },
});
