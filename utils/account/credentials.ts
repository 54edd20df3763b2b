import {ERROR_TEXT} from 'content/errorText';
import {RULES} from 'types/generated/rules';
import {z} from 'zod';

/** Checks only the shape of the address. The server holds the full rules. */
export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().regex(z.regexes.unicodeEmail, ERROR_TEXT.invalidEmail),
});

/** Returns the digits of the code field. A whole code pasted after `previousCode` replaces it. */
export function parseSignInCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : digits;
  const code = addedDigits.length >= RULES.signInCodeLength ? addedDigits : digits;
  return code.slice(0, RULES.signInCodeLength);
}
