import type { Range } from '@/types/limits';

/** What a person typed, read as a value or refused with the cause. */
export type Reading<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

const DIGIT = /\p{Nd}/u;

/** Unicode lays out every script's digits as unbroken runs of ten, from zero. */
function asciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
}

/** Brings any keyboard's digits, signs and separators to ASCII, and drops invisible marks. */
export function plainNumerals(text: string): string {
  // NFKC would make plain digits of superscripts and fractions, and so read "5²" as 52.
  return text
    .replace(/\p{No}/gu, '?')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, asciiDigit)
    .replace(/[٫。]/g, '.')
    .replace(/[٬،、]/g, ',')
    .replace(/[−–—]/g, '-')
    .trim();
}

/** More than any number or time needs, and little enough to parse at once. */
const LONGEST_NUMERAL = 40;

/** Undefined unless the text is too long to be parsed as a number or a time. */
export const overlongError = (text: string) =>
  text.trim().length > LONGEST_NUMERAL ? { error: 'This is too long.' } : undefined;

/** NaN if the text is no number. */
function typedNumber(text: string, decimals: number): number {
  let numeral = plainNumerals(text);
  // A whole-number field has no decimals, so there "1,000" and "1.000" are a thousand.
  if (decimals === 0) numeral = numeral.replace(/^([1-9]\d{0,2})[,.' ](\d{3})$/, '$1$2');
  numeral = numeral.replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(numeral) ? Number(numeral) : NaN;
}

export function readNumber(text: string, { min, max, decimals = 0 }: Range): Reading<number> {
  const overlong = overlongError(text);
  if (overlong) return overlong;
  const value = typedNumber(text, decimals);
  const range = `from ${min} to ${max}`;
  const isPreciseEnough = Number(value.toFixed(decimals)) === value;
  const isValid = value >= min && value <= max && isPreciseEnough;
  // "-0" is 0.
  if (isValid) return { value: value === 0 ? 0 : value };
  return {
    error:
      decimals === 0
        ? `Enter a whole number ${range}.`
        : `Enter a number ${range}, with at most ${decimals} decimals.`,
  };
}

/** The next multiple of `by` in its direction, kept in range. From anything but a number, the least. */
export function steppedNumber(text: string, by: number, { min, max, decimals = 0 }: Range): string {
  const value = overlongError(text) ? NaN : typedNumber(text, decimals);
  if (Number.isNaN(value)) return String(min);
  // Rounded first, because in floating point 0.7 / 0.1 falls short of 7.
  const wholeSteps = Math.floor(Number((value / by).toFixed(6)));
  const stepped = Math.min(Math.max((wholeSteps + 1) * by, min), max);
  return String(Number(stepped.toFixed(decimals)));
}

/** Counts code points, so that an emoji is not counted as two. */
export const characterCount = (text: string) => [...text].length;

/** Any character that draws something: no space, control, lone mark, Hangul filler or empty Braille. */
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

export const isBlank = (text: string) => !VISIBLE.test(text);

export function readText(text: string, { min, max }: Range): Reading<string> {
  const value = isBlank(text) ? '' : text.trim();
  const length = characterCount(value);
  if (length < min) return { error: `Enter ${min} to ${max} characters.` };
  if (length > max) return { error: `Use at most ${max} characters. This has ${length}.` };
  return { value };
}

/** Like readText, for a name that is shown on one line. */
export const readLine = (text: string, range: Range) => readText(text.replace(/\s+/g, ' '), range);

export type FormErrors<Name extends PropertyKey> = Partial<Record<Name, string>>;

/** A form's result, or the message of each field that was refused. */
export interface FormReading<T, Name extends PropertyKey = keyof T> {
  value?: T;
  errors: FormErrors<Name>;
}

/** Gathers a form's fields: all their values, or each refused field's message. */
export function readForm<T extends object>(fields: {
  [K in keyof T]: Reading<T[K]>;
}): FormReading<T> {
  const entries = Object.entries<Reading<unknown>>(fields);
  const refused = entries.filter(([, field]) => field.error !== undefined);
  if (refused.length > 0) {
    const errors = Object.fromEntries(refused.map(([name, field]) => [name, field.error]));
    return { errors: errors as FormErrors<keyof T> };
  }
  const value = Object.fromEntries(entries.map(([name, field]) => [name, field.value]));
  return { value: value as T, errors: {} };
}
