import { afterAll } from 'vitest';
import { startStack, type StackOptions } from '../../dev/stack';

export { addMember } from '../../dev/members';

/** A server and database for one test file: `const stack = await stackForFile()`. */
export async function stackForFile(options?: StackOptions) {
  const stack = await startStack(options);
  afterAll(stack.stop);
  return stack;
}

/** A clock that stands still until it is set. */
export function fixedClock(start: string) {
  let time = new Date(start);
  return { now: () => time, set: (next: string | Date) => void (time = new Date(next)) };
}
