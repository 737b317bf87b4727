import { Refusal } from '@relief/domain/errors';
import { optionalTextField, phoneField } from '@relief/domain/fields';
import type { Point } from '@relief/domain/geo/point';
import type { ImportField } from '@relief/domain/imports/vocabulary';
import { TEXT_LENGTHS } from '@relief/domain/limits';
import { phoneDigits } from '@relief/domain/phone';
import { requestContent } from '@relief/domain/requests/routes';
import type { Category, Urgency } from '@relief/domain/requests/vocabulary';

import { toIso } from '../../../clock';
import { takeCalls, type LoggedCall } from '../../intake/index';
import { CellProblem } from '../cells/cell-problem';
import { choiceReader, isBlank, keywordOf } from '../cells/keywords';
import { readPhone, readWholeNumber, withoutZeroFraction } from '../cells/numbers';
import { readTime } from '../cells/times';
import { readLocation } from './location';
import {
  idOfContent,
  pointKey,
  type Cells,
  type LoaderContext,
  type RowLoader,
} from './row-loader';

const readCategory = choiceReader<Category>('category', {
  food: 'meals groceries',
  water: 'drinkingwater',
  baby_supplies: 'baby formula diapers nappies',
  medical: 'medicine medication health firstaid',
  shelter: 'housing',
  animal_rescue: 'animal animals pet pets',
  transport: 'transportation evacuation ride',
  other: 'general misc',
});
const readUrgency = choiceReader<Urgency>('urgency', {
  low: 'minor',
  medium: 'med normal moderate',
  high: 'urgent',
  life_threatening: 'critical emergency',
});

const callSchema = requestContent
  .pick({ category: true, urgency: true, headcount: true, address: true })
  .extend({
    description: requestContent.shape.privateDetails,
    name: optionalTextField(TEXT_LENGTHS.name),
    phone: phoneField,
  });

function readContent(cell: Cells, address: string, { note, t }: LoaderContext) {
  const filled = (field: ImportField) => (isBlank(cell(field)) ? '' : cell(field));
  const assume = <Value>(field: ImportField, value: Value, word: string) => {
    note(t('imports.note.default', { field: t(`imports.field.${field}`), value: word }));
    return value;
  };
  const description = [cell('description'), cell('notes')].filter(Boolean).join('\n');
  if (![description, filled('category'), filled('name'), filled('phone'), address].some(Boolean)) {
    throw new CellProblem(null, 'imports.problem.nothingAsked');
  }
  return callSchema.parse({
    category: readCategory(cell('category')) ?? assume('category', 'other', t('category.other')),
    urgency: readUrgency(cell('urgency')) ?? assume('urgency', 'medium', t('urgency.medium')),
    headcount: readWholeNumber('headcount', cell('headcount')) ?? assume('headcount', 1, '1'),
    description,
    address,
    name: filled('name'),
    phone: readPhone(filled('phone')),
  });
}

/** Notes are left out, since people add them to a log that was imported before. */
function identify(
  cell: Cells,
  call: Omit<ReturnType<typeof readContent>, 'description'> & { time: string | undefined },
  point: Point | undefined,
) {
  const caller = [
    withoutZeroFraction(cell('id')),
    keywordOf(call.name ?? ''),
    phoneDigits(call.phone ?? ''),
  ];
  const words = [cell('description') || cell('notes'), call.address ?? ''].map(keywordOf);
  const said = [call.time, call.category, call.urgency, call.headcount, words];
  return {
    id: idOfContent(caller, said, pointKey(point)),
    // Without a caller, a row that differs only in its position may be someone else's.
    queuedId: caller.some(Boolean) ? idOfContent(caller, said, pointKey(undefined)) : undefined,
  };
}

export function callLoader(context: LoaderContext): RowLoader<LoggedCall> {
  const { actor, geocoder, times, note, t } = context;
  if (!actor) throw new Refusal('forbidden');
  return {
    batchSize: 50,
    async read(cell) {
      const time = readTime(`${cell('reported')} ${cell('time')}`.trim(), times);
      if (time && !time.hasZone) note(t('imports.note.timeZone', { zone: times.zone }));
      const { point, address } = readLocation(cell);
      const { description: text, ...content } = readContent(cell, address, context);
      const located = !point && address ? await geocoder.locate(address) : undefined;

      return {
        ...content,
        ...identify(cell, { ...content, time: time?.key }, point),
        source: 'call_log',
        text,
        writtenAt: time && toIso(time.milliseconds),
        point: point ?? (located?.isCertain && located.match ? located.match : undefined),
        suggestion: located?.match,
      };
    },
    save: (tx, calls) => takeCalls(tx, actor, calls),
  };
}
