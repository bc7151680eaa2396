export * from './api';
export * from './picks';
