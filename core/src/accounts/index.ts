export * from './api';
export * from './signIn';
export * from './user';
