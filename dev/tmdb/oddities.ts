import { catalogueTitle } from './catalogue';
import { taggedRow } from './rows';

const obscure = { popularity: 0.1, voteCount: 12, voteAverage: 6, backdropPath: null, offers: {} };

/** Invented titles that only search finds. */
export const LOST_REEL = catalogueTitle({
  ...obscure,
  id: 'movie:99000001',
  name: 'The Lost Reel',
  overview: 'No poster or release date of this film survives.',
  year: null,
  posterPath: null,
});
export const TORN_POSTER = catalogueTitle({
  ...obscure,
  id: 'movie:99000002',
  name: 'The Torn Poster',
  overview: 'Its poster is listed, but never loads.',
  year: 1974,
  posterPath: '/torn.jpg',
});

/** Rows that TMDB mixes into its lists, and that a client has to drop. */
export const adultRow = (name: string): object => ({
  ...taggedRow(catalogueTitle({ id: 'movie:99000003', name, posterPath: null, backdropPath: null })),
  adult: true,
});

export const personRow = (name: string): object => ({
  id: 99000004,
  media_type: 'person',
  name,
  original_name: name,
  adult: false,
  gender: 0,
  popularity: 12.5,
  known_for_department: 'Acting',
  profile_path: null,
  known_for: [],
});

/** Breaking Bad's pilot. */
export const EPISODE_IMDB_ID = 'tt0959621';
export const EPISODE_ROW = {
  id: 62085,
  media_type: 'tv_episode',
  name: 'Pilot',
  overview: 'A diagnosis sends a teacher into the desert.',
  air_date: '2008-01-20',
  season_number: 1,
  episode_number: 1,
  runtime: 59,
  show_id: 1396,
  still_path: null,
};
