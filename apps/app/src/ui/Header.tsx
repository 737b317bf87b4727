import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useT } from '../i18n/useT';
import { IconButton } from './IconButton';
import { Heading, Text } from './Text';
import { space, themedStyles } from './theme';
import { useIsCramped } from './useTextScale';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** At the far end: a badge, or icon buttons. */
  actions?: ReactNode;
  onBack?: () => void;
  /** For a pane beside other content. */
  onClose?: () => void;
  level?: 1 | 2;
}

/** A title that wraps does so before "4 people", and not inside it. */
function keepCountsWhole(title: string): string {
  return title.replace(/( · \p{Nd}+) /u, '$1\u00a0');
}

export function Header(props: HeaderProps & { maxWidth?: number }) {
  const { title, subtitle, actions, onBack, onClose, level = 1, maxWidth } = props;
  const t = useT();
  const styles = useStyles();
  const isCramped = useIsCramped();
  const content = (
    <>
      <View style={[styles.words, onClose && styles.wordsInPane, isCramped && styles.wordsAlone]}>
        <Heading level={level} variant="title">
          {keepCountsWhole(title)}
        </Heading>
        {subtitle ? (
          <Text variant="small" muted>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </>
  );
  return (
    <View style={styles.rule}>
      <View style={[styles.header, { maxWidth }, isCramped && styles.wrapping]}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            directional
            label={t('ui.back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        {onClose ? <View style={styles.beforeClose}>{content}</View> : content}
        {onClose && (
          <IconButton icon={X} label={t('ui.close')} onPress={onClose} style={styles.close} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rule: { borderBottomWidth: 1, borderColor: colors.divider },
  header: {
    width: '100%',
    minHeight: 56,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  words: { flex: 1, minWidth: '35%', paddingVertical: space.xs },
  // In a narrow pane a badge goes under the title, which it would otherwise break mid-word.
  beforeClose: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  wordsInPane: { minWidth: 150 },
  wrapping: { flexWrap: 'wrap' },
  wordsAlone: { minWidth: '80%' },
  back: { marginStart: -space.lg, marginEnd: -space.md },
  close: { marginEnd: -space.md },
}));
