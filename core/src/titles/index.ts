export * from './api';
export * from './genres';
export * from './services';
export * from './title';
