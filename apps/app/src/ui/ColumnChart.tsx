import { View } from 'react-native';

import { useFormat } from '../i18n/useFormat';
import type { ChartProps } from './BarChart';
import { Row } from './Stack';
import { Text } from './Text';
import { space, themedStyles } from './theme';

/** Above this many columns, gaps between them would be wider than the columns on a phone. */
const MOST_SPACED_COLUMNS = 60;

/** Columns along time, with the peak and the first, middle and last labels written out. */
export function ColumnChart({
  label,
  data,
  formatValue,
  height = 160,
}: ChartProps & { height?: number }) {
  const styles = useStyles();
  const format = useFormat();
  const describe = formatValue ?? format.number;
  const largest = Math.max(1, ...data.map(({ value }) => value));
  const ticks = [...new Set([0, Math.floor((data.length - 1) / 2), data.length - 1])];
  return (
    <View style={styles.chart}>
      <Text aria-hidden variant="caption" muted>
        {describe(largest)}
      </Text>
      <View
        role="group"
        aria-label={label}
        style={[styles.plot, { height, gap: data.length > MOST_SPACED_COLUMNS ? 0 : 2 }]}
      >
        {data.map(({ label: name, value, fill }, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${name}: ${describe(value)}`}
            style={[
              styles.column,
              { height: `${(value / largest) * 100}%`, minHeight: value > 0 ? 2 : 0 },
              fill !== undefined && { backgroundColor: fill },
            ]}
          />
        ))}
      </View>
      <Row aria-hidden spread align="flex-start">
        {ticks.map((index) => (
          <Text key={index} variant="caption" muted>
            {data[index]?.label}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { gap: space.xs },
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  column: {
    flex: 1,
    borderTopStartRadius: 3,
    borderTopEndRadius: 3,
    backgroundColor: colors.chart,
  },
}));
