import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useT } from '../i18n/useT';
import { BarItem, type Bar } from './BarItem';
import { useLinks } from './useLinks';

interface BarItemsProps {
  /** The section on screen, or beneath the screen. */
  section: string | undefined;
  bar: Bar;
  style: StyleProp<ViewStyle>;
}

export function BarItems({ section, bar, style }: BarItemsProps) {
  const t = useT();
  const links = useLinks();
  const current = links.menu.some(({ name }) => name === section) ? 'Menu' : section;
  return (
    <View role="tablist" aria-label={t('nav.label')} style={style}>
      {links.bar.map((link) => (
        <BarItem key={link.name} link={link} bar={bar} isCurrent={link.name === current} />
      ))}
    </View>
  );
}
