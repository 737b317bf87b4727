import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';

import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: Glyph;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, message, icon = Inbox, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon icon={icon} size={28} color="textMuted" />
      </View>
      <Text variant="heading" center style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text muted center style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: { padding: space.lg, borderRadius: radius.round, backgroundColor: colors.surface },
  words: { width: '100%', maxWidth: 380 },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
}));
