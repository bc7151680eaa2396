interface ServiceGroup {
  id: string;
  name: string;
  /** The service's own id first, then its other plans, regions and resellers. */
  tmdbIds: number[];
}

// Members' settings hold these ids, so they never change.
const SERVICE_GROUPS: ServiceGroup[] = [
  { id: 'netflix', name: 'Netflix', tmdbIds: [8, 1796, 175] },
  { id: 'prime-video', name: 'Prime Video', tmdbIds: [9, 119, 2100, 613] },
  { id: 'disney-plus', name: 'Disney+', tmdbIds: [337, 122] },
  { id: 'hbo-max', name: 'HBO Max', tmdbIds: [1899, 384, 1825] },
  { id: 'apple-tv', name: 'Apple TV', tmdbIds: [350, 2243] },
  { id: 'hulu', name: 'Hulu', tmdbIds: [15] },
  { id: 'paramount-plus', name: 'Paramount+', tmdbIds: [531, 2303, 2616, 2304, 582, 633, 1853] },
  { id: 'peacock', name: 'Peacock', tmdbIds: [386, 387, 2553] },
  { id: 'crunchyroll', name: 'Crunchyroll', tmdbIds: [283, 1968] },
  { id: 'mubi', name: 'MUBI', tmdbIds: [11, 201] },
  { id: 'starz', name: 'Starz', tmdbIds: [43, 1794, 634, 1855] },
  { id: 'amc-plus', name: 'AMC+', tmdbIds: [526, 528, 635, 1854] },
  { id: 'mgm-plus', name: 'MGM+', tmdbIds: [34, 583, 636, 2141, 2142] },
  { id: 'discovery-plus', name: 'Discovery+', tmdbIds: [520, 510, 524, 584] },
  { id: 'britbox', name: 'BritBox', tmdbIds: [151, 197, 1852] },
  { id: 'acorn-tv', name: 'Acorn TV', tmdbIds: [87, 196, 2034] },
  { id: 'shudder', name: 'Shudder', tmdbIds: [99, 204, 2049] },
  { id: 'sundance-now', name: 'Sundance Now', tmdbIds: [143, 205, 2048] },
  { id: 'criterion', name: 'Criterion Channel', tmdbIds: [258] },
  { id: 'tubi', name: 'Tubi', tmdbIds: [73] },
  { id: 'pluto-tv', name: 'Pluto TV', tmdbIds: [300, 1965] },
  { id: 'plex', name: 'Plex', tmdbIds: [538, 2077] },
  { id: 'kanopy', name: 'Kanopy', tmdbIds: [191] },
  { id: 'bbc-iplayer', name: 'BBC iPlayer', tmdbIds: [38] },
  { id: 'itvx', name: 'ITVX', tmdbIds: [41, 2300] },
  { id: 'channel-4', name: 'Channel 4', tmdbIds: [103, 2311] },
  { id: 'now', name: 'NOW', tmdbIds: [39, 591] },
  { id: 'bfi-player', name: 'BFI Player', tmdbIds: [224, 287, 2041] },
  { id: 'crave', name: 'Crave', tmdbIds: [230, 2604] },
  { id: 'stan', name: 'Stan', tmdbIds: [21] },
  { id: 'jiohotstar', name: 'JioHotstar', tmdbIds: [2336] },
  { id: 'viaplay', name: 'Viaplay', tmdbIds: [76, 2296] },
  { id: 'movistar-plus', name: 'Movistar Plus+', tmdbIds: [2241, 149] },
  { id: 'filmin', name: 'Filmin', tmdbIds: [63, 64] },
  { id: 'hayu', name: 'Hayu', tmdbIds: [223, 296] },
  { id: 'hidive', name: 'HIDIVE', tmdbIds: [430, 2390] },
  { id: 'curiosity-stream', name: 'Curiosity Stream', tmdbIds: [190, 603, 2060] },
];

const GROUP_OF_TMDB_ID = new Map(
  SERVICE_GROUPS.flatMap((group) => group.tmdbIds.map((tmdbId) => [tmdbId, group] as const)),
);

/** The service that one of TMDB's providers belongs to. One in no group stands for itself. */
export function serviceOfTmdbProvider(tmdbId: number, tmdbName: string): ServiceGroup {
  return GROUP_OF_TMDB_ID.get(tmdbId) ?? { id: String(tmdbId), name: tmdbName, tmdbIds: [tmdbId] };
}

/** TMDB's provider ids for a `Provider.id`; none for text that names no service. */
export function tmdbIdsOfService(serviceId: string): number[] {
  if (/^[1-9]\d{0,8}$/.test(serviceId)) return [Number(serviceId)];
  return SERVICE_GROUPS.find((group) => group.id === serviceId)?.tmdbIds ?? [];
}
