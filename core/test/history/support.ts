export const title = (id, name, year = 2000, crowdVotes = 5000) => ({
  id,
  type: id.startsWith('tv') ? 'tv' : 'film',
  name,
  year,
  crowdVotes,
  posterPath: '/f89U3ADr1oiB1s9GkdPOEpXUk5H.jpg',
  genres: [18, 53],
  popularity: 12.345,
  cachedAt: '2027-01-01T00:00:00.000Z',
});
