import { expect, it } from 'vitest';
import { matchById, matchByName } from '../../src';
import { title } from './support';

const FOUND = [
  title('movie:1', 'Dune', 1984),
  title('movie:2', 'Dune', 2021),
  title('movie:3', 'Dune', 2021, 1),
  title('movie:4', 'Swan Song', 2021, 900),
  title('movie:5', 'Swan Song', 2021, 90),
  title('movie:6', 'Split', 2017),
  title('movie:7', 'Star Wars: Episode I - The Phantom Menace', 1999),
  title('movie:8', 'It Follows', 2015),
  title('movie:9', 'It Follows', 2014, 0),
  title('tv:1', 'Chernobyl', 2019),
];
const verdictOf = (match) => match.title?.id ?? match.outcome;

it.each([
  [{ name: 'DUNE', year: 1984 }, 'movie:1'],
  [{ name: 'Dune', year: 2021 }, 'movie:2'],
  [{ name: 'Dune', year: 2021, hasNamesake: true }, 'doubtful'],
  [{ name: 'Dune', year: 2000 }, 'doubtful'],
  [{ name: 'Swan Song', year: 2021 }, 'doubtful'],
  [{ name: 'Split', year: 2016 }, 'movie:6'],
  [{ name: 'Split', year: null }, 'doubtful'],
  [{ name: 'Split', year: 2017, type: 'tv' }, 'doubtful'],
  [{ name: 'It Follows', year: 2014 }, 'doubtful'],
  [{ name: 'Star Wars: Episode I –\u00a0The Phantom Menace', year: 1999 }, 'movie:7'],
  [{ name: 'Chernobyl', year: 2019 }, 'tv:1'],
  [{ name: 'Chernobyl', year: 2018 }, 'doubtful'],
])('judges %j as %s', (clues, verdict) => {
  expect(verdictOf(matchByName(clues, FOUND))).toBe(verdict);
});

it('offers the likeliest candidates first', () => {
  const { candidates } = matchByName({ name: 'Swan Song', year: 2021 }, FOUND);
  expect(candidates.slice(0, 2).map(({ id }) => id)).toEqual(['movie:4', 'movie:5']);
  expect(verdictOf(matchByName({ name: 'Swan Song', year: 2021 }, []))).toBe('notFound');
});

it('trusts an id under a translated name, unless the year is off too', () => {
  const [film, show] = [title('movie:1', 'Another Round', 2020), title('tv:1', 'Another Round', 2020)];
  expect(verdictOf(matchById({ name: 'Druk', year: 2020 }, [film]))).toBe('movie:1');
  expect(verdictOf(matchById({ name: 'Druk', year: 1990 }, [film]))).toBe('doubtful');
  expect(verdictOf(matchById({ name: 'Druk', year: 2020, type: 'tv' }, [film, show]))).toBe('tv:1');
  expect(verdictOf(matchById({ name: 'Druk', year: 2020 }, [film, show]))).toBe('doubtful');
});
