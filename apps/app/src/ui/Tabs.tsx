import { useWindowDimensions, View } from 'react-native';

import { useFormat } from '../i18n/useFormat';
import { Text } from './Text';
import { radius, space, TARGET, themedStyles } from './theme';
import { Touchable } from './Touchable';
import { useIsWide } from './useIsWide';
import { useTextScale } from './useTextScale';

/** More than this do not fit one line of a phone, and go three to a line. */
const MOST_ON_A_LINE = 4;
/** From this many pixels at normal text size, a long word fits a third of the line. */
const EVEN_THIRDS_FROM = 360;

interface TabsProps<Value> {
  /** Spoken, not shown. */
  label: string;
  /** A `count` of what waits there goes under the label, unless it is 0. */
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the parts of one screen. Chips, which filter or answer, look different. */
export function Tabs<Value>({ label, options, value, onChange }: TabsProps<Value>) {
  const styles = useStyles();
  const format = useFormat();
  const hasCounts = options.some(({ count }) => count);
  const room = useWindowDimensions().width / useTextScale();
  const third = room < EVEN_THIRDS_FROM ? styles.thirdOrMore : styles.third;
  const inThirds = !useIsWide() && options.length > MOST_ON_A_LINE;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const color = isChosen ? 'onPrimary' : 'text';
        const count = option.count ? format.number(option.count) : undefined;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={count ? `${option.label} ${count}` : option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.target, inThirds && third]}
          >
            <View style={[styles.tab, inThirds && styles.tight, isChosen && styles.chosen]}>
              <Text center variant={hasCounts ? 'caption' : 'label'} color={color}>
                {option.label}
              </Text>
              {count ? (
                <Text center variant="label" color={color}>
                  {count}
                </Text>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TARGET,
    padding: space.xs,
    borderRadius: radius.md,
  },
  third: { width: '33%' },
  thirdOrMore: { minWidth: '33%' },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md - space.xs,
  },
  tight: { paddingHorizontal: 0 },
  chosen: { backgroundColor: colors.primary },
}));
