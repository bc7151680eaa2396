import * as z from 'zod';

export const CODE_LENGTH = 8;
export const CODE_MINUTES = 10;

const NOT_AN_ADDRESS = 'Enter an e-mail address, such as ada@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_AN_ADDRESS, abort: true })
  .regex(z.regexes.html5Email, NOT_AN_ADDRESS)
  .regex(/@.+\./, NOT_AN_ADDRESS);

/** A pasted code may hold spaces or a dash. */
export const signInCodeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the e-mail.`);
