import { View } from 'react-native';

import { type ChoiceProps, describeChoice } from './choice';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, themedStyles } from './theme';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useTextScale';

/** A grid of options, each an icon above a word. */
export function ChoiceTiles<Value>(props: ChoiceProps<Value> & { columns?: number }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { groupRole, role, isChosen, choose } = describeChoice(props);
  const columns = Math.min(props.columns ?? 4, isTextLarge ? 2 : Infinity);
  return (
    <Field {...props}>
      <View role={groupRole} aria-label={props.label} style={styles.grid}>
        {props.options.map(({ value, label, icon, fill, ink = 'text' }) => {
          const chosen = isChosen(value);
          const onChosen = fill ? 'onFill' : 'onPrimary';
          const color = chosen ? onChosen : ink;
          return (
            <View key={String(value)} style={[styles.cell, { width: `${100 / columns}%` }]}>
              <Touchable
                role={role}
                label={label}
                aria-checked={chosen}
                onPress={() => choose(value)}
                style={[
                  styles.tile,
                  chosen && styles.chosen,
                  chosen && fill !== undefined && { backgroundColor: fill, borderColor: fill },
                ]}
              >
                {icon && <Icon icon={icon} size={22} color={color} />}
                <Text center variant={columns > 2 ? 'caption' : 'label'} color={color}>
                  {label}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { flexGrow: 1, padding: 3 },
  tile: {
    flexGrow: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: 2,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
