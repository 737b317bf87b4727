import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutDirection } from '../platform/LayoutDirection';
import type { ColorName } from './palette';
import { radius, useTheme } from './theme';

export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorName;
  /** An arrow or chevron, which points the other way in right-to-left languages. */
  directional?: boolean;
}

/** Decoration: the control or text beside it carries the meaning for screen readers. */
export const Icon = memo(function Icon(props: IconProps) {
  const { icon: Shape, size = 20, color = 'text', directional } = props;
  const { colors } = useTheme();
  const isRightToLeft = useLayoutDirection() === 'rtl';
  return (
    <View aria-hidden style={directional && isRightToLeft && styles.mirrored}>
      <Shape size={size} color={colors[color]} />
    </View>
  );
});

interface IconTileProps {
  icon: Glyph;
  /** A meaning colour. Without one the tile is outlined, as statuses and places are on the map. */
  fill?: string;
  round?: boolean;
  size?: number;
}

export function IconTile({ icon, fill, round, size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: round ? radius.round : size / 4 },
        fill ? { backgroundColor: fill } : { borderWidth: 2, borderColor: colors.text },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.55)} color={fill ? 'onFill' : 'text'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
