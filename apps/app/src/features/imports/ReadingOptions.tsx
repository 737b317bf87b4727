import type { ImportOptions, ImportPreview } from '@relief/domain/imports/routes';
import { DATE_ORDERS } from '@relief/domain/imports/vocabulary';

import { useT } from '../../i18n/useT';
import { ChoiceChips } from '../../ui/ChoiceChips';

/** What spreadsheets save in; the command takes any other too. */
const ENCODINGS = ['UTF-8', 'UTF-16', 'Windows-1252', 'Windows-1251', 'Windows-1256', 'Shift_JIS'];

interface ReadingOptionsProps {
  /** Absent while the file cannot be read. */
  preview: ImportPreview | undefined;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

/** The choices that a file cannot settle by itself, each shown only where it applies. */
export function ReadingOptions({ preview, options, onChange }: ReadingOptionsProps) {
  const t = useT();
  const sheets = preview?.sheets ?? [];
  return (
    <>
      {sheets.length > 1 && (
        <ChoiceChips
          label={t('imports.sheet')}
          options={sheets.map((value) => ({ value, label: value }))}
          value={preview?.sheet}
          onChange={(sheet) => onChange({ ...options, sheet, columns: undefined })}
        />
      )}
      {preview?.columns.reported !== undefined && (
        <ChoiceChips
          label={t('imports.dateOrder')}
          options={[undefined, ...DATE_ORDERS].map((value) => ({
            value,
            label: t(`imports.dateOrder.${value ?? 'unset'}`),
          }))}
          value={options.dateOrder}
          onChange={(dateOrder) => onChange({ ...options, dateOrder })}
        />
      )}
      {sheets.length === 0 && (
        <ChoiceChips
          label={t('imports.encoding')}
          options={ENCODINGS.map((value) => ({ value, label: value }))}
          value={options.encoding ?? 'UTF-8'}
          onChange={(encoding) => onChange({ ...options, encoding, columns: undefined })}
        />
      )}
    </>
  );
}
