import type { GeocodeMatch } from '@relief/domain/geocoding/routes';
import { TEXT_LENGTHS } from '@relief/domain/limits';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { useT } from '../../i18n/useT';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { AddressSuggestions } from './AddressSuggestions';
import { centerOf } from './PinMap';
import { useStartingFocus } from './startingFocus';
import { useAddressSearch } from './useAddressSearch';

/** Finds a town or an address to move a map to. */
export function PlaceSearch(props: { label: string; onChoose: (match: GeocodeMatch) => void }) {
  const t = useT();
  const [text, setText] = useState('');
  const search = useAddressSearch(text, centerOf(useStartingFocus()));

  function choose(match: GeocodeMatch) {
    setText('');
    props.onChoose(match);
  }

  return (
    <>
      <TextField
        hideLabel
        label={props.label}
        placeholder={props.label}
        icon={Search}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => search.matches?.[0] && choose(search.matches[0])}
        autoCorrect={false}
        maxLength={TEXT_LENGTHS.address}
        returnKeyType="search"
      />
      {search.status === 'not_found' || search.status === 'failed' ? (
        <Text role="status" variant="small" muted>
          {t('location.placeNotFound')}
        </Text>
      ) : (
        <AddressSuggestions search={search} onChoose={choose} />
      )}
    </>
  );
}
