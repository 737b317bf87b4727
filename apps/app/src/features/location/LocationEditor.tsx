import { parseCoordinates } from '@relief/domain/geo/coordinates';
import type { Point } from '@relief/domain/geo/point';
import type { GeocodeMatch, Precision } from '@relief/domain/geocoding/routes';
import { TEXT_LENGTHS } from '@relief/domain/limits';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { STREET_ZOOM, type MapFocus } from '../../ui/map/mapItem';
import { Notice } from '../../ui/Notice';
import { useScrollUpWhen } from '../../ui/scrollUp';
import { Row, Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { AddressSuggestions } from './AddressSuggestions';
import type { ChosenLocation } from './choice';
import { LocationSummary } from './LocationSummary';
import { centerOf, PinMap } from './PinMap';
import { useStartingFocus } from './startingFocus';
import { useAddressSearch } from './useAddressSearch';

const ZOOMS: Record<Precision, number> = {
  address: STREET_ZOOM,
  street: 14,
  postcode: 12,
  town: 12,
};

/** A spot that is only used once the user confirms it. */
interface Proposal {
  point: Point;
  reason: string;
}

interface LocationEditorProps {
  value: ChosenLocation | null;
  onChange: (value: ChosenLocation | null) => void;
  /** Why the device's position is not being used. */
  reason?: string;
  proposal?: Proposal;
  reportedAddress?: string;
  /** A heading above already says what the address is for. */
  hideLabel: boolean;
  autoFocus: boolean;
  /** Absent where the device's position must not be used. */
  onUseDevice?: () => void;
}

/** An address with suggestions, pasted coordinates, or a pin placed by hand. */
export function LocationEditor({ value, onChange, onUseDevice, ...props }: LocationEditorProps) {
  const t = useT();
  const startingFocus = useStartingFocus();
  const [text, setText] = useState(value?.address ?? props.reportedAddress ?? '');
  const [query, setQuery] = useState('');
  const [proposal, setProposal] = useState(props.proposal);
  const [placedByHand, setPlacedByHand] = useState(false);
  const [focus, setFocus] = useState<MapFocus | undefined>(() => {
    const start = value ?? proposal?.point;
    return start && { center: { lat: start.lat, lng: start.lng }, zoom: STREET_ZOOM };
  });
  const search = useAddressSearch(query, centerOf(startingFocus));
  // Once open, the map stays open, so that it does not come and go with each letter.
  if (!focus && (search.status === 'not_found' || search.status === 'failed'))
    setFocus(startingFocus);
  const editor = useScrollUpWhen(Boolean(focus) || search.status === 'found');

  function settle({ lat, lng }: Point, address: string) {
    setProposal(undefined);
    onChange({ lat, lng, address: parseCoordinates(address) ? null : address.trim() || null });
  }

  function type(typed: string) {
    const pasted = parseCoordinates(typed);
    setText(typed);
    setQuery(pasted ? '' : typed);
    if (pasted) {
      setPlacedByHand(false);
      setFocus({ center: pasted, zoom: STREET_ZOOM });
      settle(pasted, typed);
    } else if (value && placedByHand) settle(value, typed);
    // Any other point belonged to the old words.
    else if (value) onChange(null);
  }

  function choose({ matchedAddress, lat, lng, precision }: GeocodeMatch) {
    const point = { lat, lng };
    setQuery('');
    setPlacedByHand(false);
    setFocus({ center: point, zoom: ZOOMS[precision] });
    if (precision === 'address') {
      setText(matchedAddress);
      settle(point, matchedAddress);
    } else {
      // What was typed stays, since it may hold a house number that the match lacks.
      if (matchedAddress.toLowerCase().startsWith(text.trim().toLowerCase()))
        setText(matchedAddress);
      setProposal({ point, reason: t('location.coarse') });
      onChange(null);
    }
  }

  function place(point: Point) {
    setPlacedByHand(true);
    if (search.status === 'found') setQuery('');
    settle(point, text);
  }

  return (
    <Stack ref={editor} gap="sm">
      {props.reason && !value && !proposal && <Notice message={props.reason} />}
      <TextField
        label={t('location.address')}
        hideLabel={props.hideLabel}
        placeholder={props.hideLabel ? t('location.address') : undefined}
        hint={text ? undefined : t('location.addressHint')}
        icon={Search}
        value={text}
        onChangeText={type}
        onSubmitEditing={() => search.matches?.[0] && choose(search.matches[0])}
        autoFocus={props.autoFocus}
        autoComplete="off"
        autoCorrect={false}
        maxLength={TEXT_LENGTHS.address}
        returnKeyType="search"
      />
      <AddressSuggestions search={search} onChoose={choose} />
      {proposal && <Notice tone="warning" message={proposal.reason} />}
      {focus && <PinMap focus={focus} point={value ?? proposal?.point ?? null} onPlace={place} />}
      {proposal && (
        <Button
          variant="secondary"
          label={t('location.confirm')}
          onPress={() => place(proposal.point)}
        />
      )}
      {focus && !proposal && (
        <LocationSummary
          title={t(value ? 'location.placed' : 'location.notPlaced')}
          detail={value ? undefined : t('location.pinHint')}
          point={value}
        />
      )}
      <Row wrap gap="none" style={{ columnGap: 8 }}>
        {!focus && (
          <Chip
            icon={MapPin}
            label={t('location.placePin')}
            onPress={() => setFocus(startingFocus)}
          />
        )}
        {onUseDevice && (
          <Chip icon={LocateFixed} label={t('location.useMine')} onPress={onUseDevice} />
        )}
      </Row>
    </Stack>
  );
}
