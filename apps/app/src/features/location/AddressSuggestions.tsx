import type { GeocodeMatch } from '@relief/domain/geocoding/routes';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { useT } from '../../i18n/useT';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { AddressSearch } from './useAddressSearch';

interface AddressSuggestionsProps {
  search: AddressSearch;
  onChoose: (match: GeocodeMatch) => void;
}

export function AddressSuggestions({ search, onChoose }: AddressSuggestionsProps) {
  const t = useT();
  switch (search.status) {
    case 'idle':
      return null;
    case 'searching':
      return (
        <Text role="status" variant="small" muted>
          {t('location.searching')}
        </Text>
      );
    case 'not_found':
      return <Notice tone="warning" message={t('location.notFound')} />;
    case 'failed':
      return <Notice tone="warning" message={t('location.noLookup')} />;
    case 'found':
      return (
        <View role="group" aria-label={t('location.matches')} aria-live="polite">
          {search.matches.map((match) => (
            <ListRow
              key={`${match.matchedAddress} ${match.lat} ${match.lng}`}
              flush
              icon={MapPin}
              title={match.matchedAddress}
              subtitle={t(`location.precision.${match.precision}`)}
              onPress={() => onChoose(match)}
            />
          ))}
        </View>
      );
  }
}
