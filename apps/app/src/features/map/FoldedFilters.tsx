import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useT } from '../../i18n/useT';
import { Chip } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { space } from '../../ui/theme';
import { FilterBar } from './FilterBar';

/** One chip in place of the filter bar, which in large text would cover the map. */
export function FoldedFilters() {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.chip}>
      <Chip label={t('map.filters')} onPress={() => setIsOpen(true)} />
      <Dialog
        title={t('map.filters')}
        visible={isOpen}
        padded={false}
        onClose={() => setIsOpen(false)}
      >
        <FilterBar />
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', marginHorizontal: space.md, marginTop: space.xs },
});
