export * from './api';
export * from './notification';
export * from './push';
