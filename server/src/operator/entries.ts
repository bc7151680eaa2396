import { SHOWDOWN_SIZE } from '@reelbout/core';
import { openField, questionField, themeField, titleField, weekField } from './fields';
import type { Place } from './seedDocument';

// In these, a value is undefined where the file has a fault.
export interface TitleEntry {
  place: Place;
  id?: string;
}

interface ShowdownEntry {
  place: Place;
  id?: string;
  theme?: string;
  titles: TitleEntry[];
}

interface DebateEntry {
  titles: TitleEntry[];
  question?: string;
  open?: boolean;
}

/** Gives a check that faults a key which it has met before. */
function noRepeats(): (place: Place, key: string | undefined) => void {
  const met = new Set<string | undefined>();
  return (place, key) => {
    if (key && met.has(key)) place.fault(`${key} is here twice.`);
    met.add(key);
  };
}

function readTitles(places: Place[]): TitleEntry[] {
  const checkTitle = noRepeats();
  return places.map((place) => {
    const id = place.read(titleField);
    checkTitle(place, id);
    return { place, id };
  });
}

export function readShowdowns(list: Place): ShowdownEntry[] {
  const checkWeek = noRepeats();
  return list
    .items()
    .filter((place) => place.hasFields(['id', 'theme', 'titleIds']))
    .map((place) => {
      const id = place.at('id').read(weekField);
      checkWeek(place.at('id'), id);
      const titles = readTitles(place.at('titleIds').items());
      if (titles.length !== SHOWDOWN_SIZE)
        place.at('titleIds').fault(`A Showdown takes ${SHOWDOWN_SIZE} titles, not ${titles.length}.`);
      return { place, id, theme: place.at('theme').read(themeField), titles };
    });
}

export function readDebates(list: Place): DebateEntry[] {
  const checkPair = noRepeats();
  return list
    .items()
    .filter((place) => place.hasFields(['leftId', 'rightId', 'question', 'open']))
    .map((place) => {
      const titles = readTitles([place.at('leftId'), place.at('rightId')]);
      const ids = titles.map(({ id }) => id);
      if (ids.every(Boolean)) checkPair(place, ids.sort().join(' against '));
      return {
        titles,
        question: place.at('question').read(questionField),
        open: place.at('open').read(openField),
      };
    });
}
