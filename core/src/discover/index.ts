export * from './api';
export * from './picks';
export * from './reel';
