export * from './api';
export * from './status';
