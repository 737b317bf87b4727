import { randomUUID } from 'node:crypto';

import type { GeocodeMatch } from '@relief/domain/geocoding/routes';
import { loadLanguage, pickLanguage } from '@relief/domain/messages/languages';
import { translateEnglish } from '@relief/domain/messages/translator';
import { isPhoneNumber } from '@relief/domain/phone';

import type { TextReceiptRow } from '../../db/rows/text-messages';
import type { Created, Transaction } from '../../db/transaction';
import type { Services } from '../../services';
import { readEmergencyNumber } from '../config/index';
import { queueMessage } from '../intake/index';
import { suggestPlace } from './suggest-place';

/** Ten parts of 160, which is the most that Twilio joins. */
const LONGEST_TEXT = 1600;
/** So that a machine which answers every text cannot keep the two talking, at a price each time. */
const MOST_REPLIES = 3;
/** Nobody has read it yet, so it must not sink below what is known to be able to wait. */
const UNASSESSED = { category: 'other', urgency: 'high', headcount: 1 } as const;

interface IncomingText {
  /** The same in each of a provider's attempts to deliver it. */
  id: string;
  from: string;
  body: string;
  /** ISO 8601; now, when absent. */
  sentAt?: string;
}

interface Taken {
  isRepeat: boolean;
  /** What to text back, if anything. */
  reply?: string;
}

export async function queueText(
  tx: Transaction,
  { id, from, body, sentAt }: IncomingText,
  suggestion: GeocodeMatch | null,
): Promise<Created<TextReceiptRow>> {
  // An attempt that overlaps the first waits here until that one is committed.
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('text_receipts')
    .values({ id, reference: null, position: 0 })
    .onConflict((same) => same.doNothing())
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) {
    const earlier = tx.db.selectFrom('text_receipts').selectAll().where('id', '=', id);
    return { record: await earlier.executeTakeFirstOrThrow(), created: false };
  }

  const { reference, texts } = await queueMessage(tx, {
    ...UNASSESSED,
    id: randomUUID(),
    source: 'text_message',
    phone: from,
    text: body,
    suggestion,
    writtenAt: sentAt,
  });
  const receipt = { reference, position: texts.length };
  await tx.db.updateTable('text_receipts').set(receipt).where('id', '=', id).execute();
  return { record: { id, ...receipt }, created: true };
}

async function replyFor({ database, settings }: Services, { reference, position }: TextReceiptRow) {
  if (!reference || position > MOST_REPLIES) return undefined;
  const { t } = await loadLanguage(pickLanguage([settings.smsLanguage]));
  const number = await readEmergencyNumber(database.read);
  const notice = number ? t('textMessages.callNumber', { number }) : t('textMessages.callLocal');
  const key = position > 1 ? 'textMessages.laterReply' : 'textMessages.firstReply';
  return t(key, { reference, notice });
}

/** A text is never refused for what it says, since its sender could not correct it. */
function storable(body: string): string {
  const text = Buffer.from(body).toString().replaceAll('\0', '').trim();
  return Array.from(text).slice(0, LONGEST_TEXT).join('');
}

export async function takeText(services: Services, text: IncomingText): Promise<Taken> {
  const { database, geocoder } = services;
  // Carriers and banks write under a name, which nobody can call back.
  if (!isPhoneNumber(text.from)) return { isRepeat: false };
  const body = storable(text.body) || translateEnglish('textMessages.noWords');
  const suggestion = await suggestPlace(geocoder, storable(text.body));
  const receipt = await database.write((tx) => queueText(tx, { ...text, body }, suggestion));
  const reply = await replyFor(services, receipt.record);
  return { isRepeat: !receipt.created, reply };
}
