/** The email address and the code as they are sent to the server. */
import * as v from 'valibot';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

/** Catches slips only. The server decides which addresses are valid. */
const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/),
);

/** Returns the trimmed, lowercase address, or null when `text` is not an address. */
export function parseEmail(text: string): string | null {
  const result = v.safeParse(emailSchema, text);
  return result.success ? result.output : null;
}

/** Keeps the first six digits, so that a pasted "123 456" works. */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** The code after its field changed to `text`. A whole code pasted after `previousCode` replaces it. */
export function applyCodeEdit(previousCode: string, text: string): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  const appendedDigits = extractCodeDigits(appendedText);
  return appendedDigits.length === CODE_LENGTH ? appendedDigits : extractCodeDigits(text);
}
