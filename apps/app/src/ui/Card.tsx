import { Stack, type StackProps } from './Stack';
import { floatingShadow, radius, space, themedStyles } from './theme';

interface CardProps extends StackProps {
  /** `attention` waits for an answer; `floating` sits on the map. */
  variant?: 'plain' | 'outlined' | 'attention' | 'floating';
}

export function Card({ variant = 'plain', style, ...rest }: CardProps) {
  const styles = useStyles();
  return <Stack gap="sm" {...rest} style={[styles.card, styles[variant], style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: { padding: space.md + 2, borderRadius: radius.md },
  plain: { backgroundColor: colors.surface },
  outlined: { borderWidth: 1, borderColor: colors.divider },
  attention: { backgroundColor: colors.surface, borderWidth: 2, borderColor: colors.info },
  floating: { backgroundColor: colors.raised, borderRadius: radius.lg, boxShadow: floatingShadow },
}));
