import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '../i18n/useT';
import { IconButton } from './IconButton';
import { ScrollUpContext } from './scrollUp';
import { Row, Stack } from './Stack';
import { Heading } from './Text';
import { radius, space, themedStyles } from './theme';
import { useIsWide } from './useIsWide';

interface DialogProps {
  title: string;
  /** May be left out where the parent mounts the dialog only while it is open. */
  visible?: boolean;
  onClose: () => void;
  /** Buttons, pinned under the scrolling content. */
  footer?: ReactNode;
  /** Off for rows that run from edge to edge. */
  padded?: boolean;
  children?: ReactNode;
}

/**
 * A sheet from the bottom on a phone, and a centred box on a wide screen. `Modal` keeps the focus
 * inside, gives it back afterwards, and closes on Escape and on Android's Back.
 */
export function Dialog({
  title,
  visible = true,
  onClose,
  footer,
  padded = true,
  children,
}: DialogProps) {
  const t = useT();
  const styles = useStyles();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[styles.sheet, wide && styles.box, { paddingBottom: insets.bottom + space.lg }]}
        >
          <Row style={styles.header}>
            <Heading variant="title" grow>
              {title}
            </Heading>
            <IconButton icon={X} label={t('ui.close')} onPress={onClose} />
          </Row>
          <ScrollView
            // Lets a keyboard scroll content that holds no controls.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={padded && styles.content}
          >
            {/* The screen behind is not what holds these. */}
            <ScrollUpContext value={null}>{children}</ScrollUpContext>
          </ScrollView>
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
    backgroundColor: colors.raised,
  },
  box: {
    marginBottom: space.xl,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  header: { paddingStart: space.lg, paddingEnd: space.xs, paddingTop: space.sm },
  scroll: { flexGrow: 0, outlineOffset: -2 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.lg, paddingTop: space.lg },
}));
