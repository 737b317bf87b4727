import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { space, themedStyles } from './theme';
import { Touchable } from './Touchable';
import { useIsCramped } from './useTextScale';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A plain icon, or for anything else `leading`. */
  icon?: Glyph;
  leading?: ReactNode;
  /** At the far end: a distance, an age, a current value. */
  detail?: string;
  /** In bold under `detail`: a word that must not be missed. */
  flag?: string;
  /** Controls of their own at the far end, outside the part that `onPress` covers. */
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  selected?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** With `checked`, makes it a radio button instead. */
  radio?: boolean;
  danger?: boolean;
  /** For a row inside something that already has a margin. */
  flush?: boolean;
  testID?: string;
  ref?: Ref<View>;
}

const CHECKBOX = { role: 'checkbox', on: SquareCheck, off: Square } as const;
const RADIO = { role: 'radio', on: CircleCheck, off: Circle } as const;

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, detail, flag, onPress, selected, checked } = props;
  const styles = useStyles();
  const isCramped = useIsCramped();
  const color = props.danger ? 'danger' : 'text';
  const control = props.radio ? RADIO : CHECKBOX;
  const mainStyle = [styles.main, !props.flush && styles.inset, isCramped && styles.wholeLine];
  // With large text on a phone, what would sit at the far end goes under the words.
  const end = Boolean(detail || flag) && (
    <View style={!isCramped && styles.end}>
      {detail ? (
        <Text variant="small" muted>
          {detail}
        </Text>
      ) : null}
      {flag ? <Text variant="label">{flag}</Text> : null}
    </View>
  );
  const trailingStyle = props.flush ? styles.flushTrailing : styles.trailing;
  const content = (
    <>
      {icon ? <Icon icon={icon} size={22} color={color} /> : props.leading}
      <View style={styles.words}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" muted>
            {subtitle}
          </Text>
        ) : null}
        {isCramped && end}
      </View>
      {!isCramped && end}
      {checked !== undefined && <Icon icon={checked ? control.on : control.off} size={24} />}
      {props.chevron && <Icon icon={ChevronRight} directional color="textMuted" />}
    </>
  );
  return (
    <View
      style={[styles.row, isCramped && styles.wrapping, (selected || checked) && styles.selected]}
      testID={props.testID}
    >
      {onPress ? (
        <Touchable
          ref={props.ref}
          label={[title, subtitle, detail, flag].filter(Boolean).join(', ')}
          role={checked === undefined ? 'button' : control.role}
          aria-checked={checked}
          aria-current={selected}
          onPress={onPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {props.trailing ? (
        <View style={isCramped ? mainStyle : trailingStyle}>{props.trailing}</View>
      ) : null}
      {selected && <View style={styles.mark} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  wrapping: { flexWrap: 'wrap' },
  wholeLine: { minWidth: '100%' },
  selected: { backgroundColor: colors.selected },
  mark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: 3,
    backgroundColor: colors.primary,
  },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  inset: { paddingHorizontal: space.lg },
  words: { flex: 1 },
  end: { maxWidth: '36%', alignItems: 'flex-end' },
  trailing: { maxWidth: '50%', paddingEnd: space.lg, paddingVertical: space.xs },
  flushTrailing: { maxWidth: '50%', paddingStart: space.sm, paddingVertical: space.xs },
}));
