import { providersAmong, recommend, summaryOf, type Candidate, type TitleLookup } from '@reelbout/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { lookUpTitles } from '../../services/watchApi';
import { selectCanonFitted, selectCanonLoaded } from '../slices/canon';
import { cardHeld, dealEnded, dealStarted } from '../slices/deck';
import { selectOwner } from '../slices/saving';
import { selectSyncPhase } from '../sync/status';
import type { AppThunk, RootState } from '../types';
import { gatherCandidates } from './candidatePool';
import { selectCardsLeft } from './swipes';
import { readViewing, selectTaste } from './viewing';
import { keepFacts } from './watchlist';

const DECK_SIZE = 20;
const SHORTLIST_SIZE = 30;
/** Flying west can turn the date back this far. Any more is a clock that has been put right. */
const MAX_DAYS_BACK = 2;
/** Nothing announces a change of clock or time zone. */
const CLOCK_CHECK_MS = 60_000;

function isOutdated(state: RootState, now: number): boolean {
  const { day } = state.deck;
  if (!day) return true;
  const age = differenceInCalendarDays(now, parseISO(day.date));
  // An import can mark most of a deck before it is ever seen.
  const overtaken = day.swipes.length === 0 && selectCardsLeft(state).length < day.cards.length / 2;
  return age > 0 || age < -MAX_DAYS_BACK || overtaken;
}

/** A member's first deck on a device waits for their history, if that is on its way. */
export function selectCanDeal(state: RootState): boolean {
  if (state.deck.day || !state.session.user) return selectCanonLoaded(state);
  return selectCanonFitted(state) && (state.sync.caughtUp || selectSyncPhase(state) !== 'syncing');
}

/** Lists only hint at offers, and can still hold a title that TMDB has deleted. */
function corrected(shortlist: Candidate[], { titles, gone }: TitleLookup, services: string[]): Candidate[] {
  return shortlist
    .filter(({ id }) => !gone.includes(id))
    .map((candidate) => {
      const details = titles.find(({ id }) => id === candidate.id);
      return details?.offers
        ? { ...candidate, onServices: providersAmong(details, services).length > 0 }
        : candidate;
    });
}

/** Deals today's deck, or fills up one that a failure left short. Otherwise it does nothing. */
export function dealDeck(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { now }) => {
    const state = getState();
    const { day, dealing, held } = state.deck;
    const standing = isOutdated(state, now()) ? undefined : day;
    if (dealing || held || !selectCanDeal(state) || (standing && !standing.short)) return;
    const ownerChanged = (): boolean => selectOwner(getState()) !== selectOwner(state);
    const [taste, viewing, kept] = [selectTaste(state), dispatch(readViewing()), standing?.cards ?? []];

    dispatch(dealStarted());
    const { pool, failure } = await dispatch(gatherCandidates(taste, viewing));
    if (ownerChanged()) return;
    const undealt = pool.filter(({ id }) => !kept.some(({ title }) => title.id === id));
    let shortlist = recommend(taste, undealt, SHORTLIST_SIZE).map(({ title }) => title);
    if (shortlist.length > 0) {
      const ids = shortlist.map(({ id }) => id);
      const { data } = await dispatch(lookUpTitles(ids, viewing.country));
      if (ownerChanged()) return;
      if (data) {
        dispatch(keepFacts(data, viewing.country));
        shortlist = corrected(shortlist, data, viewing.services);
      }
    }

    const added = recommend(taste, shortlist, DECK_SIZE - kept.length);
    const cards = [
      ...kept,
      ...added.map(({ title, reason }) => ({ title: summaryOf(title), reason, overview: title.overview })),
    ];
    const short = failure !== undefined && cards.length < DECK_SIZE;
    // With nothing new to show, what is left of the last deck is better than none.
    const deal =
      short && added.length === 0 ? undefined : { date: standing?.date ?? viewing.today, cards, short };
    dispatch(dealEnded({ deal, failure: short ? failure : undefined }));
  };
}

/** Lets go of a card, and makes the deal that it held up, if any. */
export function releaseCard(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!getState().deck.held) return;
    dispatch(cardHeld(false));
    await dispatch(dealDeck());
  };
}

/** Deals now and at each local midnight, until the function that it returns is called. */
export function keepDeckDealt(): AppThunk<() => void> {
  return (dispatch, _getState, { now }) => {
    let timer: ReturnType<typeof setTimeout>;
    const check = (): void => {
      void dispatch(dealDeck());
      timer = setTimeout(check, Math.min(endOfDay(now()).getTime() + 1 - now(), CLOCK_CHECK_MS));
    };
    check();
    return () => clearTimeout(timer);
  };
}
