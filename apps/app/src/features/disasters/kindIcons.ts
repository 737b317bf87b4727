import type { DisasterKind } from '@relief/domain/disasters/disaster';
import Activity from 'lucide-react-native/icons/activity';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Flame from 'lucide-react-native/icons/flame';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';

import type { Glyph } from '../../ui/Icon';

export const KIND_ICONS: Record<DisasterKind, Glyph> = {
  hurricane: Wind,
  wildfire: Flame,
  tsunami: Waves,
  earthquake: Activity,
  train_crash: TrainFront,
  flood: CloudRain,
  other: TriangleAlert,
};
