import { foldName } from '@reelbout/core';
import { mediaTypeOf, type CatalogueTitle, type MediaType } from './catalogue';
import { chanceOf } from './chance';
import { sortedBy } from './discover';
import { LOST_REEL, TORN_POSTER } from './oddities';

const RECOMMENDATIONS = 40;
const NOW_PLAYING = 40;

/** The titles that one stand-in knows, and the lists that it draws from them. */
export class Library {
  private readonly entries = new Map<string, { title: CatalogueTitle; words: string }>();

  constructor(private listed: readonly CatalogueTitle[]) {
    for (const title of [...listed, LOST_REEL, TORN_POSTER]) {
      this.entries.set(title.id, { title, words: ` ${foldName(title.name)}` });
    }
  }

  get(titleId: string): CatalogueTitle | undefined {
    return this.entries.get(titleId)?.title;
  }

  delete(titleId: string): void {
    this.entries.delete(titleId);
    this.listed = this.listed.filter(({ id }) => id !== titleId);
  }

  list(type: MediaType | 'all'): CatalogueTitle[] {
    return this.listed.filter((title) => type === 'all' || mediaTypeOf(title) === type);
  }

  /** Every typed word must begin a word of the name. Exact names come first. */
  search(text: string): CatalogueTitle[] {
    const folded = foldName(text);
    if (!folded) return [];
    const starts = folded.split(' ').map((word) => ` ${word}`);
    const isExact = (words: string): number => Number(words === ` ${folded}`);
    return [...this.entries.values()]
      .filter(({ words }) => starts.every((start) => words.includes(start)))
      .sort((a, b) => isExact(b.words) - isExact(a.words) || b.title.popularity - a.title.popularity)
      .map(({ title }) => title);
  }

  trending(type: MediaType | 'all', day: string): CatalogueTitle[] {
    return sortedBy(this.list(type), ({ id, popularity }) => popularity * (0.3 + chanceOf(`${day} ${id}`)));
  }

  /** The newest films, shuffled a little each day. */
  nowPlaying(region: string, day: string): CatalogueTitle[] {
    const freshness = ({ id, year }: CatalogueTitle): number =>
      (year ?? 0) + 6 * chanceOf(`${day} ${region} ${id}`);
    return sortedBy(this.list('movie'), freshness).slice(0, NOW_PLAYING);
  }

  /** Titles of the same type, nearest first by genres and then era. */
  alike(title: CatalogueTitle): CatalogueTitle[] {
    const shared = ({ genres }: CatalogueTitle): number =>
      genres.filter((genre) => title.genres.includes(genre)).length;
    const likeness = (other: CatalogueTitle): number =>
      shared(other) / (title.genres.length + other.genres.length) -
      Math.abs((title.year ?? 0) - (other.year ?? 0)) / 250;
    const related = this.list(mediaTypeOf(title)).filter((other) => other !== title && shared(other) > 0);
    return sortedBy(related, likeness).slice(0, RECOMMENDATIONS);
  }
}
