import type { ImportPreview } from '@relief/domain/imports/routes';
import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
} from '@relief/domain/imports/vocabulary';
import { useState } from 'react';
import { View } from 'react-native';

import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const EXAMPLE_LENGTH = 80;

interface ColumnMappingProps {
  kind: ImportKind;
  preview: ImportPreview;
  /** An empty header leaves the field out. */
  onChoose: (field: ImportField, header: string) => void;
}

/** Which column each field is read from. Pressing a field offers the file's columns. */
export function ColumnMapping({ kind, preview, onChoose }: ColumnMappingProps) {
  const t = useT();
  const { columns, headers, rows } = preview;
  const [open, setOpen] = useState<ImportField>();
  const [showsAll, setShowsAll] = useState(preview.obstacle !== null);
  const all: readonly ImportField[] = IMPORT_FIELDS[kind];
  const fields = all.filter((field) => showsAll || columns[field]);
  const unread = headers.filter((header) => !Object.values(columns).includes(header));
  const exampleAt = (at: number) =>
    rows
      .map((row) => row.cells[at])
      .find(Boolean)
      ?.slice(0, EXAMPLE_LENGTH);

  function choose(field: ImportField, header: string) {
    setOpen(undefined);
    setShowsAll(true);
    onChoose(field, header);
  }

  return (
    <Section title={t('imports.columns')}>
      {unread.length > 0 && (
        <Text variant="small" muted numberOfLines={3}>
          {t('imports.unreadColumns', { headers: unread.join(', ') })}
        </Text>
      )}
      <View>
        {fields.map((field) => (
          <ListRow
            key={field}
            flush
            chevron
            title={t(`imports.field.${field}`)}
            detail={columns[field] ?? t('imports.notRead')}
            onPress={() => setOpen(field)}
          />
        ))}
      </View>
      {fields.length < all.length && (
        <Button
          variant="secondary"
          label={t('imports.moreFields')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {open && (
        <Dialog
          title={t('imports.columnFor', { field: t(`imports.field.${open}`) })}
          padded={false}
          onClose={() => setOpen(undefined)}
        >
          <ListRow
            title={t('imports.notRead')}
            selected={!columns[open]}
            onPress={() => choose(open, '')}
          />
          {headers.map((header, at) => (
            <ListRow
              key={header}
              title={header}
              subtitle={exampleAt(at)}
              selected={columns[open] === header}
              onPress={() => choose(open, header)}
            />
          ))}
        </Dialog>
      )}
    </Section>
  );
}
