import { TEXT_LENGTHS } from '@relief/domain/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useT } from '../../../i18n/useT';
import { useKeys } from '../../../platform/useKeys';
import { IconButton } from '../../../ui/IconButton';
import { TextField } from '../../../ui/TextField';
import type { QueueSearch } from './useQueueSearch';

interface SearchBoxProps {
  queue: QueueSearch;
  /** Enter opens the first match, once the matches for what was typed are in. */
  onSubmit?: (requestId: string) => void;
}

export function SearchBox({ queue, onSubmit }: SearchBoxProps) {
  const t = useT();
  const input = useRef<TextInput>(null);
  const [submits, setSubmits] = useState(0);
  const answered = useRef(0);
  useKeys({ 'Mod+k': () => input.current?.focus() });

  const openFirst = useEffectEvent(() => {
    const first = queue.results.data?.entries[0];
    if (first) onSubmit?.(first.marker.id);
  });
  useEffect(() => {
    if (answered.current === submits || !queue.isCurrent) return;
    answered.current = submits;
    openFirst();
  }, [submits, queue.isCurrent]);

  const label = t('dashboard.search');
  return (
    <TextField
      ref={input}
      label={label}
      hideLabel
      icon={Search}
      placeholder={t('dashboard.searchExample')}
      value={queue.text}
      onChangeText={queue.type}
      onSubmitEditing={() => setSubmits(submits + 1)}
      maxLength={TEXT_LENGTHS.search}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      selectTextOnFocus
      accessory={
        queue.text ? (
          <IconButton icon={X} label={t('ui.clear', { label })} onPress={() => queue.type('')} />
        ) : null
      }
    />
  );
}
