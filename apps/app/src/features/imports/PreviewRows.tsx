import { placeOfProblem } from '@relief/domain/imports/place-of-problem';
import type { ImportPreview } from '@relief/domain/imports/routes';
import { IMPORT_FIELDS, type ImportKind } from '@relief/domain/imports/vocabulary';
import { ScrollView, View } from 'react-native';

import { useT } from '../../i18n/useT';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';

const LONGEST_CELL_WIDTH = 240;
const WIDTH_PER_LETTER = 8.5;

/** The first rows under the names of the fields that they are read as. */
export function PreviewRows({ kind, preview }: { kind: ImportKind; preview: ImportPreview }) {
  const t = useT();
  const styles = useStyles();
  const columns = IMPORT_FIELDS[kind].flatMap((field) => {
    const at = preview.headers.indexOf(preview.columns[field] ?? '');
    const texts = [t(`imports.field.${field}`), ...preview.rows.map((row) => row.cells[at] ?? '')];
    const longest = Math.max(...texts.map((text) => text.length));
    const width = Math.min(LONGEST_CELL_WIDTH, longest * WIDTH_PER_LETTER) + space.xl;
    return at < 0 ? [] : { field, texts, width };
  });
  if (preview.rows.length === 0) return <Notice tone="warning" message={t('imports.noRows')} />;
  if (columns.length === 0) return null;

  return (
    <Section title={t('imports.preview')}>
      <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.grow}>
        <View role="table" aria-label={t('imports.preview')} style={styles.grow}>
          {[undefined, ...preview.rows].map((row, line) => (
            <View
              key={line}
              role="row"
              style={[styles.row, !row && styles.head, row?.problem && styles.refused]}
            >
              {columns.map(({ field, texts, width }) => (
                <View
                  key={field}
                  role={row ? 'cell' : 'columnheader'}
                  style={[styles.cell, { width }]}
                >
                  <Text variant={row ? 'small' : 'label'} numberOfLines={1}>
                    {texts[line]}
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      {preview.rows.map(
        ({ row, problem }) =>
          problem && (
            <Notice
              key={row}
              tone="warning"
              title={placeOfProblem(problem, t)}
              message={problem.message}
            />
          ),
      )}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderWidth: 1, borderColor: colors.divider, borderRadius: radius.md },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider },
  head: { borderTopWidth: 0, backgroundColor: colors.surface },
  refused: { backgroundColor: colors.warningSurface },
  cell: { paddingHorizontal: space.md, paddingVertical: space.sm },
}));
