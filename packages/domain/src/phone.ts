const DIGIT = /\p{Nd}/u;

/** Unicode keeps every script's digits in runs of ten that start at zero. */
function digitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

export function toAsciiDigits(text: string): string {
  return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => String(digitValue(digit)));
}

/** The digits alone, for dialling and for comparing numbers. */
export function phoneDigits(phone: string): string {
  return toAsciiDigits(phone).replace(/\D/g, '');
}

/** Lenient on purpose: any country, landlines, short local numbers and extensions. */
export function isPhoneNumber(text: string): boolean {
  const { length } = phoneDigits(text);
  return length >= 3 && length <= 24;
}

const PHONE_LIKE = /[+(]?\p{Nd}(?:[ .()-]{0,2}\p{Nd}){6,14}/gu;
const DATE_LIKE = /^\d{1,4}[.-]\d{1,2}[.-]\d{2,4}(?: \d{1,2})?$/;

/** The stretches of public text that look like phone numbers, each once. */
export function findPhoneNumbers(text: string): string[] {
  return [...new Set(text.match(PHONE_LIKE))].filter((match) => !DATE_LIKE.test(match));
}

export function findPhoneNumber(text: string): string | undefined {
  return findPhoneNumbers(text)[0];
}

export function withoutPhoneNumbers(text: string): string {
  return text.replace(PHONE_LIKE, (match) => (DATE_LIKE.test(match) ? match : ''));
}
