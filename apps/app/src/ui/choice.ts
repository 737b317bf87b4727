import type { FieldProps } from './Field';
import type { Glyph } from './Icon';
import type { ColorName } from './palette';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
  /** A meaning colour that fills a chosen tile. */
  fill?: string;
  /** The same meaning as a text colour, for a tile that is not chosen. */
  ink?: ColorName;
}

type Selection<Value> =
  | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void };

export type ChoiceProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
} & Selection<Value>;

/** How a group of options behaves: as radio buttons, or with `multiple` as checkboxes. */
export function describeChoice<Value>(selection: Selection<Value>) {
  if (!selection.multiple) {
    return {
      groupRole: 'radiogroup',
      role: 'radio',
      isChosen: (value: Value) => value === selection.value,
      choose: selection.onChange,
    } as const;
  }
  const { value: chosen, onChange } = selection;
  return {
    groupRole: 'group',
    role: 'checkbox',
    isChosen: (value: Value) => chosen.includes(value),
    choose: (value: Value) =>
      onChange(
        chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value],
      ),
  } as const;
}
