export * from './api';
export * from './person';
export * from './tasteMatch';
