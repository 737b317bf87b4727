import fc from 'fast-check';
import * as z from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

/** Plausible values for a field that its schema alone cannot give, such as the id of a record. */
export type Hints = (field: string) => unknown[] | undefined;

const ODD_SHAPES: unknown[] = [
  null,
  true,
  [],
  [[]],
  {},
  { toString: 1 },
  'null',
  'constructor',
  '__proto__',
];
const ODD_NUMBERS = [-1, 0, 0.5, 1e-320, 2 ** 31, 2 ** 53, -1e308, 1e308, 'NaN', '1e999', '1,2,3'];
const ODD_TEXTS = [
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  '%',
  "'",
  '\\',
  '$t(x)',
  '../..',
  'x'.repeat(3000),
];
const ODD_TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30'];

export const oddValue = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom<unknown>(...ODD_SHAPES, ...ODD_NUMBERS, ...ODD_TEXTS, ...ODD_TIMES),
  },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

function text({ format, minLength = 1, maxLength = 40 }: Schema): fc.Arbitrary<string> {
  const time = fc.date({
    min: new Date('0000-01-01'),
    max: new Date('9999-12-31'),
    noInvalidDate: true,
  });
  if (format === 'uuid') return fc.uuid();
  if (format === 'date-time') return time.map((date) => date.toISOString());
  if (format === 'date') return time.map((date) => date.toISOString().slice(0, 10));
  return fc.string({
    unit: 'grapheme',
    minLength,
    maxLength: Math.max(minLength, maxLength / 2) | 0,
  });
}

function fitting(schema: Schema, field: string, hints: Hints): fc.Arbitrary<unknown> {
  const part = (child: unknown, name = field) => valueFor(child as Schema, name, hints);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, field, hints)));
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);

  const range = { min: schema.minimum ?? -1e6, max: schema.maximum ?? 1e6 };
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      const model = Object.fromEntries(fields.map(([name, child]) => [name, part(child, name)]));
      return fc.record(model, { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return schema.prefixItems
        ? fc.tuple(...schema.prefixItems.map((child) => part(child, '')))
        : fc.array(part(schema.items ?? {}), {
            minLength: schema.minItems,
            maxLength: Math.max(3, schema.minItems ?? 0),
          });
    case 'string':
      return text(schema);
    case 'integer':
      return fc.integer({ min: Math.max(range.min, -(2 ** 31)), max: range.max });
    case 'number':
      return fc.double({ ...range, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Mostly valid, so that a call gets past validation with one or two fields at their worst. */
function valueFor(schema: Schema, field: string, hints: Hints): fc.Arbitrary<unknown> {
  const known = hints(field);
  const generated = fitting(schema, field, hints);
  const usual = known?.length && schema.type !== 'array' ? fc.constantFrom(...known) : generated;
  return fc.oneof(
    { weight: 1, arbitrary: schema.type === 'string' ? fc.constantFrom(...ODD_TEXTS) : generated },
    { weight: 16, arbitrary: usual },
    { weight: 2, arbitrary: generated },
    { weight: 2, arbitrary: oddValue },
  );
}

export function inputsFor(schema: z.ZodType | undefined, hints: Hints): fc.Arbitrary<unknown> {
  if (!schema) return fc.constant(undefined);
  return valueFor(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', hints);
}
