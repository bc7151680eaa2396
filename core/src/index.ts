export * from './accounts';
export * from './api';
export * from './ranking';
export * from './titles';
export * from './wording';
