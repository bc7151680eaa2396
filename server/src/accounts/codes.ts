import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, CODE_MINUTES } from '@reelbout/core';
import { addHours, addMinutes, differenceInSeconds, formatDistanceStrict, min, subMinutes } from 'date-fns';
import { eq, lt, sql } from 'drizzle-orm';
import type { Mail, MailService } from '../mail/mailService';
import type { Context } from '../platform/context';
import type { Database } from '../platform/database';
import { ApiError } from '../platform/errors';
import { signInCodes } from './tables';

const GUESSES_PER_CODE = 5;
const CODES_PER_HOUR = 5;
const WRONG_GUESSES_PER_HOUR = 10;

type StoredCode = typeof signInCodes.$inferSelect;

const deadCode = (why: string): ApiError => new ApiError(400, 'dead_code', `${why} Ask for a new one.`);

function hmacOf({ settings }: Context, requestId: string, code: string): Buffer {
  return createHmac('sha256', settings.AUTH_SECRET).update(`${requestId}:${code}`).digest();
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Reelbout code`,
    text: [
      `Enter this code in Reelbout to sign in: ${code}`,
      `It works once, for the next ${CODE_MINUTES} minutes. Don't pass it on to anyone.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

/** Work on one address takes turns until the transaction ends, so that no count is read before the last one is written. */
async function holdCodesOf(tx: Database, email: string): Promise<StoredCode[]> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`);
  return tx.select().from(signInCodes).where(eq(signInCodes.email, email));
}

function checkHourlyLimit(events: Date[], limit: number, now: Date, refusal: string): void {
  const lapses = events.map((event) => addHours(event, 1)).filter((lapse) => lapse > now);
  if (lapses.length < limit) return;
  const rounding = { roundingMethod: 'ceil' } as const;
  const wait = formatDistanceStrict(min(lapses), now, rounding);
  throw new ApiError(429, 'rate_limited', `${refusal} Try again in ${wait}.`, {
    'Retry-After': String(differenceInSeconds(min(lapses), now, rounding)),
  });
}

/** Mails a new code, and returns the id to answer it with. */
export async function sendCode(context: Context, mail: MailService, email: string): Promise<string> {
  const { db, now, logger } = context;
  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db.transaction(async (tx) => {
    const sendTimes = (await holdCodesOf(tx, email)).map(({ createdAt }) => createdAt);
    checkHourlyLimit(sendTimes, CODES_PER_HOUR, now(), 'Too many codes were sent to this address.');
    const codeHmac = hmacOf(context, id, code).toString('hex');
    await tx.insert(signInCodes).values({ id, email, codeHmac, createdAt: now() });
  });
  try {
    await mail.send(codeMail(email, code));
    return id;
  } catch (error) {
    // A mail server's own words often repeat the address.
    logger.warn({ reason: String(error).replaceAll(email, '(address)') }, 'sign-in mail not sent');
    await db.delete(signInCodes).where(eq(signInCodes.id, id));
    throw new ApiError(503, 'mail_failed', "We couldn't send the e-mail. Check the address and try again.");
  }
}

/** Uses up a right code and returns its address. A wrong one is counted and refused. */
export async function redeemCode(context: Context, requestId: string, guess: string): Promise<string> {
  const { db, now } = context;
  const thisCode = eq(signInCodes.id, requestId);
  const { email, right, guessesLeft } = await db.transaction(async (tx) => {
    const [request] = await tx.select({ email: signInCodes.email }).from(signInCodes).where(thisCode);
    const codes = request ? await holdCodesOf(tx, request.email) : [];
    const code = codes.find(({ id }) => id === requestId);
    if (!code || addMinutes(code.createdAt, CODE_MINUTES) <= now()) throw deadCode('That code has expired.');
    if (code.used) throw deadCode('That code was already used.');
    if (code.wrongGuesses >= GUESSES_PER_CODE) return { email: code.email, right: false, guessesLeft: 0 };

    const wrongTimes = codes.flatMap((other) => Array(other.wrongGuesses).fill(other.lastWrongAt));
    checkHourlyLimit(wrongTimes, WRONG_GUESSES_PER_HOUR, now(), 'Too many wrong codes for this address.');

    const right = timingSafeEqual(hmacOf(context, requestId, guess), Buffer.from(code.codeHmac, 'hex'));
    const wrongGuesses = code.wrongGuesses + 1;
    await tx
      .update(signInCodes)
      .set(right ? { used: true } : { wrongGuesses, lastWrongAt: now() })
      .where(thisCode);
    return { email: code.email, right, guessesLeft: GUESSES_PER_CODE - wrongGuesses };
  });
  if (right) return email;
  // Thrown only here, since inside the transaction it would undo the count.
  if (guessesLeft === 0) throw deadCode('That code had too many wrong tries.');
  throw new ApiError(400, 'wrong_code', "That code isn't right. Check the latest e-mail and try again.");
}

export async function purgeCodes({ db, now }: Context): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.createdAt, subMinutes(now(), 60 + CODE_MINUTES)));
}
