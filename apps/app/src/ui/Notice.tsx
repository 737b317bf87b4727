import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { useT } from '../i18n/useT';
import { useSpokenOnIos } from '../platform/useSpokenOnIos';
import { type Glyph, Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { radius, space, TARGET, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useIsCramped } from './useTextScale';

const TONES = {
  neutral: { ground: 'surface', glyph: Info, accent: 'text', ink: 'text' },
  info: { ground: 'infoSurface', glyph: Info, accent: 'info', ink: 'text' },
  success: { ground: 'successSurface', glyph: CircleCheck, accent: 'success', ink: 'text' },
  warning: { ground: 'warningSurface', glyph: TriangleAlert, accent: 'text', ink: 'text' },
  danger: { ground: 'dangerSurface', glyph: CircleAlert, accent: 'danger', ink: 'text' },
  offline: { ground: 'primary', glyph: CloudOff, accent: 'onPrimary', ink: 'onPrimary' },
} as const;

/** Banners do not scroll, and two of them in text any larger would fill a phone. */
const LARGEST_BANNER_TEXT = 1.3;

interface NoticeProps {
  message: string;
  title?: string;
  /** A `danger` notice is spoken as soon as it appears. */
  tone?: keyof typeof TONES;
  icon?: Glyph;
  /** Runs from edge to edge, for the top of a screen. */
  banner?: boolean;
  action?: { label: string; onPress: () => void };
  /** Cuts the title and the message to a line each, where the action leads to the whole. */
  brief?: boolean;
  /** For a banner that may be put away. */
  onClose?: () => void;
}

export function Notice(props: NoticeProps) {
  const { message, title, tone = 'neutral', icon, banner, action, onClose } = props;
  const lines = props.brief ? 1 : undefined;
  const t = useT();
  const { colors } = useTheme();
  const { ground, glyph, accent, ink } = TONES[tone];
  useSpokenOnIos(tone === 'danger' || tone === 'offline' ? message : undefined);
  const largest = useIsCramped() && banner ? LARGEST_BANNER_TEXT : 2;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live={tone === 'danger' ? 'assertive' : 'polite'}
      align={banner ? 'center' : 'flex-start'}
      style={[banner ? styles.banner : styles.box, { backgroundColor: colors[ground] }]}
    >
      <Icon icon={icon ?? glyph} color={accent} />
      <Stack grow gap="none" align="flex-start">
        {title ? (
          <Text variant="label" color={ink} numberOfLines={lines} maxFontSizeMultiplier={largest}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={ink} numberOfLines={lines} maxFontSizeMultiplier={largest}>
          {message}
        </Text>
        {action && !banner && <NoticeAction {...action} ink={ink} largest={largest} />}
      </Stack>
      {action && banner && <NoticeAction {...action} ink={ink} largest={largest} banner />}
      {onClose && (
        <IconButton icon={X} label={t('ui.close')} onPress={onClose} style={styles.close} />
      )}
    </Row>
  );
}

function NoticeAction(props: {
  label: string;
  onPress: () => void;
  ink: 'text' | 'onPrimary';
  largest: number;
  banner?: boolean;
}) {
  return (
    <Touchable
      label={props.label}
      onPress={props.onPress}
      style={[styles.action, props.banner ? styles.actionBeside : styles.actionBelow]}
    >
      <Text
        variant="label"
        color={props.ink}
        maxFontSizeMultiplier={props.largest}
        style={styles.underlined}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.md, borderRadius: radius.md },
  banner: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  action: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  actionBelow: { maxWidth: '100%', marginTop: -space.xs, marginBottom: -space.md },
  actionBeside: { maxWidth: '40%', alignItems: 'flex-end', marginVertical: -space.sm },
  close: { marginVertical: -space.sm, marginStart: -space.xs, marginEnd: -space.md },
  underlined: { textDecorationLine: 'underline' },
});
