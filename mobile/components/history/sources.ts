import type { IconName } from '../ui';

export interface Source {
  name: string;
  icon: IconName;
  files: string;
  steps: string[];
  url: string;
}

export const SOURCES: Source[] = [
  {
    name: 'Letterboxd',
    icon: 'film-outline',
    files: 'The zip, or one CSV file',
    steps: [
      'On the website, open Settings, then Data.',
      'Export your data, and save the zip.',
      "Come back and choose it. There's no need to unzip it.",
    ],
    url: 'https://letterboxd.com/settings/data/',
  },
  {
    name: 'IMDb',
    icon: 'videocam-outline',
    files: 'Ratings or watchlist CSV',
    steps: [
      'On the website, open your ratings or your watchlist.',
      "Choose Export, and download the file once it's ready.",
      'Come back and choose it. Import one file at a time.',
    ],
    url: 'https://www.imdb.com/list/ratings',
  },
  {
    name: 'Trakt',
    icon: 'tv-outline',
    files: 'The zip, or one JSON file',
    steps: [
      'On the website, open Settings, then Data.',
      "Start an export, and save the zip once it's ready.",
      "Come back and choose it. There's no need to unzip it.",
    ],
    url: 'https://trakt.tv/settings/data',
  },
];
