import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useT } from '../../i18n/useT';
import { IconButton } from '../IconButton';
import { floatingShadow, radius, space, themedStyles } from '../theme';
import { useIsCramped } from '../useTextScale';

interface MapControlsProps {
  /** Pixels that other things cover above the buttons. */
  top: number;
  onZoom: (steps: number) => void;
  children?: ReactNode;
}

export function MapControls({ top, onZoom, children }: MapControlsProps) {
  const t = useT();
  const styles = useStyles();
  // Large text leaves a phone's map too low for a column of buttons.
  const flow = { flexDirection: useIsCramped() ? 'row' : 'column' } as const;
  return (
    <View style={[styles.controls, flow, { top: top + space.sm }]}>
      {children ? <View style={[styles.group, flow]}>{children}</View> : null}
      <View style={[styles.group, flow]}>
        <IconButton icon={Plus} label={t('map.zoomIn')} onPress={() => onZoom(1)} />
        <IconButton icon={Minus} label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: { position: 'absolute', end: space.sm, gap: space.sm, pointerEvents: 'box-none' },
  group: { borderRadius: radius.md, backgroundColor: colors.raised, boxShadow: floatingShadow },
}));
