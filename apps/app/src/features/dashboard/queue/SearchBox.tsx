import { TEXT_LENGTHS } from '@relief/domain/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { useT } from '../../../i18n/useT';
import { useKeys } from '../../../platform/useKeys';
import { IconButton } from '../../../ui/IconButton';
import { TextField } from '../../../ui/TextField';
import type { Dashboard } from '../useDashboard';

interface SearchBoxProps {
  dashboard: Dashboard;
  /** Enter or ↓ opens the first match, once the matches for what was typed are in. */
  onSubmit?: (requestId: string) => void;
}

export function SearchBox({ dashboard: { queue, results, searched }, onSubmit }: SearchBoxProps) {
  const t = useT();
  const text = useStore(queue.typed);
  const input = useRef<TextInput>(null);
  const [submits, setSubmits] = useState(0);
  const answered = useRef(0);
  useKeys({ 'Mod+k': () => input.current?.focus() });

  const openFirst = useEffectEvent(() => {
    const first = results.data?.entries[0];
    if (first) onSubmit?.(first.marker.id);
  });
  const isCurrent = searched === text.trim() && !results.isRefreshing;
  useEffect(() => {
    if (answered.current === submits || !isCurrent) return;
    answered.current = submits;
    openFirst();
  }, [submits, isCurrent]);

  const label = t('dashboard.search');
  return (
    <TextField
      ref={input}
      label={label}
      hideLabel
      icon={Search}
      placeholder={t('dashboard.searchExample')}
      value={text}
      onChangeText={queue.type}
      onSubmitEditing={() => setSubmits(submits + 1)}
      onKeyPress={({ nativeEvent: { key } }) => {
        if (key === 'ArrowDown' && onSubmit) setSubmits(submits + 1);
        if (key === 'ArrowDown' || key === 'Escape') input.current?.blur();
      }}
      maxLength={TEXT_LENGTHS.search}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      selectTextOnFocus
      accessory={
        text ? (
          <IconButton icon={X} label={t('ui.clear', { label })} onPress={() => queue.type('')} />
        ) : null
      }
    />
  );
}
