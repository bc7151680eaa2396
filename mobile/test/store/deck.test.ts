import { syncEndpoints } from '@reelbout/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { addMember } from '../../../dev/members';
import { toTitle } from '../../../dev/tmdb';
import { manyTitles, titleStack } from '../../../server/test/titles/support';
import { cardHeld } from '../../store/slices/deck';
import { selectStatus } from '../../store/slices/marks';
import { changePreferences } from '../../store/slices/preferences';
import { savedDataOpened } from '../../store/slices/saving';
import { dealDeck, keepDeckDealt, releaseCard } from '../../store/watch/dealDeck';
import { selectCardsLeft, swipeCard, undoSwipe } from '../../store/watch/swipes';
import { openDevice, slowNetwork } from './devices';
import { fittedCanon } from './support';
import { deviceOn } from './watchSupport';

const catalogue = manyTitles(3_100);
const stack = await titleStack(catalogue);

const deckOf = (device) => device.getState().deck;
const left = (device) => selectCardsLeft(device.getState()).map(({ title }) => title);

async function dealt(device, instant) {
  if (instant) device.setTime(instant);
  await device.dispatch(dealDeck());
  return deckOf(device).day;
}

beforeEach(() => void vi.stubEnv('TZ', 'America/New_York'));
afterEach(() => void vi.useRealTimers().unstubAllEnvs());

describe('a deal', () => {
  it("waits for a member's history on a new device", async () => {
    const [member, device] = [await addMember(stack), await openDevice(stack)];
    const title = toTitle(catalogue[0]);
    await member.call(syncEndpoints.push, { statuses: [{ title, status: 'seen', updatedAt: 1 }] });
    const slow = slowNetwork();
    device.network = (send, call) => (call.url === '/sync' ? slow.network(send) : send());
    await device.signIn(member);
    await fittedCanon(device.store);
    expect(await dealt(device.store)).toBeFalsy();

    slow.release();
    await device.synced();
    await fittedCanon(device.store);
    expect((await dealt(device.store)).cards.map((card) => card.title.id)).not.toContain(title.id);
  });

  it('has 20 unmarked films and shows, takes two calls, and outlives a restart', async () => {
    const device = await deviceOn(stack);
    for (const [index, status] of ['seen', 'want', 'dismissed'].entries()) {
      await device.mark(catalogue.slice(index * 4, index * 4 + 4), status);
    }
    const day = await dealt(device);
    expect(left(device)).toHaveLength(20);
    expect(new Set(left(device).map(({ type }) => type))).toEqual(new Set(['film', 'tv']));
    expect(device.calls.map(({ url }) => url)).toEqual(['/watch/candidates', '/titles/lookup']);

    await device.tools.saver.flush();
    const restarted = await deviceOn(stack, { storage: device.storage });
    restarted.dispatch(changePreferences({ country: 'GB' }));
    expect(await dealt(restarted)).toEqual(day);
    expect(restarted.calls).toEqual([]);
  });

  it.each([
    [3_000, 20],
    [3_093, 7],
    [3_100, 0],
  ])('for someone who has seen the %i best known of 3,100 titles has %i cards', async (seen, cards) => {
    const device = await deviceOn(stack);
    const showsFirst = catalogue.toSorted((a, b) => b.id[0].localeCompare(a.id[0]));
    await device.mark(showsFirst.slice(0, seen), 'seen');
    expect(await dealt(device)).toMatchObject({ cards: { length: cards }, short: false });
    expect(device.calls.length).toBeLessThanOrEqual(17);
  });

  it('is filled up once TMDB is back, if its failure left it short', async () => {
    const device = await deviceOn(stack);
    const { body } = await stack.guest.send({ method: 'POST', url: '/watch/candidates', data: {} });
    await device.mark(body.candidates.slice(5), 'dismissed');
    stack.tmdb.behave('down');
    const { cards } = await dealt(device);
    expect([cards.length, deckOf(device).failure.status]).toEqual([5, 503]);

    device.dispatch(swipeCard(cards[0].title.id, 'want'));
    stack.tmdb.behave('normal');
    expect((await dealt(device)).cards.slice(0, 5)).toEqual(cards);
    expect([left(device).length, deckOf(device).failure]).toEqual([19, undefined]);
  });

  it('blames TMDB, and not the connection, when TMDB hangs', async () => {
    const device = await deviceOn(stack);
    stack.tmdb.behave('hang');
    expect(await dealt(device)).toBeUndefined();
    expect(deckOf(device).failure.code).toBe('titles_unavailable');
  });

  it('never reaches the next owner of the device', async () => {
    const device = await deviceOn(stack);
    const dealing = dealt(device);
    device.dispatch(savedDataOpened({ owner: 'another', slices: { deck: undefined }, unreadable: false }));
    await dealing;
    expect(deckOf(device)).toEqual({});
  });
});

describe('the day', () => {
  it('turns at local midnight, after 25 hours when the clocks go back', async () => {
    const start = Date.parse('2027-11-07T00:00:07-04:00');
    const device = await deviceOn(stack, { now: () => vi.getMockedSystemTime()?.getTime() ?? start });
    await dealt(device);
    vi.useFakeTimers({ now: start, toFake: ['setTimeout'] });
    device.dispatch(keepDeckDealt());
    vi.advanceTimersByTime(25 * 3_600_000 - 7_001);
    expect(deckOf(device)).toMatchObject({ dealing: false, day: { date: '2027-11-07' } });
    vi.advanceTimersByTime(1).useRealTimers();
    await expect.poll(() => deckOf(device).day.date).toBe('2027-11-08');
  });

  it('follows the time zone forward, and deals no second deck on the way back', async () => {
    const device = await deviceOn(stack);
    expect((await dealt(device, '2027-01-07T20:00:00Z')).date).toBe('2027-01-07');
    vi.stubEnv('TZ', 'Asia/Tokyo');
    const inTokyo = await dealt(device);
    expect(inTokyo.date).toBe('2027-01-08');
    vi.stubEnv('TZ', 'Pacific/Honolulu');
    expect(await dealt(device)).toBe(inTokyo);
  });

  it('recovers from a clock that was years ahead', async () => {
    const device = await deviceOn(stack);
    await dealt(device, '2031-01-07T20:00:00Z');
    expect((await dealt(device, '2027-01-07T20:00:00Z')).date).toBe('2027-01-07');
  });

  it('waits for a held card, and for a connection', async () => {
    const device = await deviceOn(stack);
    const yesterday = await dealt(device);
    device.connected = false;
    expect(await dealt(device, '2027-01-08T12:00:00Z')).toBe(yesterday);
    device.connected = true;
    const dealing = dealt(device);
    device.dispatch(cardHeld(true));
    expect(await dealing).toBe(yesterday);
    device.dispatch(swipeCard(left(device)[0].id, 'want'));
    await device.dispatch(releaseCard());
    expect(deckOf(device).day).toMatchObject({ date: '2027-01-08', swipes: [] });
    expect(left(device)).toHaveLength(20);
  });
});

describe('swiping', () => {
  it('passes over cards marked elsewhere, and never undoes a newer mark', async () => {
    const device = await deviceOn(stack);
    await dealt(device);
    const [first, second, third, ...rest] = left(device);
    device.dispatch(swipeCard(first.id, 'dismissed'));
    device.dispatch(swipeCard(second.id, 'want'));
    await device.mark([second, third], 'seen');
    device.dispatch(swipeCard(third.id, 'dismissed'));
    expect(left(device)).toEqual(rest);

    device.dispatch(undoSwipe());
    device.dispatch(undoSwipe());
    expect(left(device)).toEqual([first, ...rest]);
    expect([second, third].map(({ id }) => selectStatus(device.getState(), id))).toEqual(['seen', 'seen']);
  });

  it('deals again if an import marks most of an untouched deck, but not a finished one', async () => {
    const device = await deviceOn(stack);
    await dealt(device);
    await device.mark(left(device).slice(3), 'seen');
    await dealt(device);
    expect(left(device)).toHaveLength(20);
    for (const { id } of left(device)) device.dispatch(swipeCard(id, 'dismissed'));
    await dealt(device);
    expect(left(device)).toEqual([]);
  });
});

it('leaves out a title that TMDB has deleted since it was listed', async () => {
  const first = await deviceOn(stack);
  const { id } = (await dealt(first)).cards[0].title;
  stack.pass({ days: 8 });
  await stack.guest.send({ method: 'POST', url: '/watch/candidates', data: {} });
  stack.tmdb.deleteTitle(id);

  const device = await deviceOn(stack);
  await dealt(device);
  expect(device.calls.at(-1).data).toContain(id);
  expect(left(device).filter((title) => title.id !== id)).toHaveLength(20);
});
