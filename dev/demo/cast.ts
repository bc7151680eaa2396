export interface Character {
  handle: string;
  displayName: string;
  private?: boolean;
  about: string;
  /** TMDB's ids of the genres that they love. */
  genres: number[];
  /** The year that their taste centres on. */
  era: number;
  titlesSeen: number;
  avatar: { scene: string; palette: string };
  follows: string[];
}

export const CAST: Character[] = [
  {
    handle: 'ada',
    displayName: 'Ada Okafor',
    about: 'science fiction and mysteries',
    genres: [878, 9648],
    era: 2005,
    titlesSeen: 130,
    avatar: { scene: 'planet', palette: 'neon' },
    follows: ['bruno', 'chloe', 'mei'],
  },
  {
    handle: 'bruno',
    displayName: 'Bruno Salgado',
    about: 'crime and the classics',
    genres: [80, 37, 10752],
    era: 1975,
    titlesSeen: 110,
    avatar: { scene: 'skyline', palette: 'gold' },
    follows: ['ada', 'idris'],
  },
  {
    handle: 'chloe',
    displayName: 'Chloé Marchand',
    about: 'animation and romance',
    genres: [16, 10749, 35],
    era: 2008,
    titlesSeen: 80,
    avatar: { scene: 'sea', palette: 'rose' },
    follows: ['ada', 'bruno', 'mei'],
  },
  {
    handle: 'idris',
    displayName: 'Idris Rahman',
    about: 'action and adventure',
    genres: [28, 12],
    era: 2015,
    titlesSeen: 50,
    avatar: { scene: 'desert', palette: 'ember' },
    follows: ['ada'],
  },
  {
    handle: 'mei',
    displayName: 'Mei Tanaka',
    private: true,
    about: 'horror; private, with requests waiting',
    genres: [27, 53],
    era: 1995,
    titlesSeen: 70,
    avatar: { scene: 'eclipse', palette: 'blood' },
    follows: ['ada', 'chloe'],
  },
];
