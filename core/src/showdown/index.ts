export * from './api';
export * from './bracket';
export * from './schedule';
export * from './showdown';
export * from './weeks';
