import type { Stack } from '../stack';
import { seedList } from './lists';
import { seedPeople } from './people';
import { seedPolls } from './polls';
import { seedShowdown } from './showdown';

/** Fills the development database on every start, so each area's seeding is harmless to repeat. Gives what to print. */
export async function seedDemo(stack: Stack): Promise<string> {
  const members = await seedPeople(stack);
  await seedPolls(stack, members);
  await seedShowdown(stack, members);
  return [
    'Demo members. Sign in with an address, and its code shows here.',
    ...members.map(({ email, about }) => `  ${email.padEnd(25)}  ${about}`),
    `An invite to their shared list: ${await seedList(stack, members)}`,
  ].join('\n');
}
