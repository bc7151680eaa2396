export { catalogueTitle, DEMO_TITLES, toTitle, type CatalogueTitle } from './catalogue';
export { EPISODE_IMDB_ID, LOST_REEL, TORN_POSTER } from './oddities';
export { startTmdbStandIn, type TmdbStandIn } from './standIn';
