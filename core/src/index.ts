export * from './accounts';
export * from './api';
export * from './discover';
export * from './ranking';
export * from './sync';
export * from './titles';
export * from './watch';
export * from './wording';
