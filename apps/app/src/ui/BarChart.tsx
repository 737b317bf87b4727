import { View } from 'react-native';

import { useFormat } from '../i18n/useFormat';
import { Text } from './Text';
import { space, themedStyles } from './theme';
import { useIsCramped } from './useTextScale';

export interface ChartDatum {
  label: string;
  value: number;
  /** A meaning colour, in place of the chart's own. */
  fill?: string;
}

export interface ChartProps {
  /** What is counted. It is spoken; put the visible title in a `Section`. */
  label: string;
  data: readonly ChartDatum[];
  formatValue?: (value: number) => string;
}

/** Horizontal bars, each with its name and figure as text. */
export function BarChart({ label, data, formatValue }: ChartProps) {
  const styles = useStyles();
  const format = useFormat();
  const isCramped = useIsCramped();
  const largest = Math.max(1, ...data.map(({ value }) => value));
  return (
    <View role="list" aria-label={label} style={styles.chart}>
      {data.map(({ label: name, value, fill }, index) => (
        <View key={index} role="listitem" accessible style={isCramped ? undefined : styles.row}>
          <Text variant="small" style={!isCramped && styles.name}>
            {name}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(value / largest) * (isCramped ? 60 : 72)}%` },
                fill !== undefined && { backgroundColor: fill },
              ]}
            />
            <Text variant="small">{(formatValue ?? format.number)(value)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { width: '36%', maxWidth: 200, flexShrink: 0 },
  track: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { minWidth: 1, height: 12, borderRadius: 3, backgroundColor: colors.chart },
}));
