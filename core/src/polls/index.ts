export * from './api';
export * from './poll';
