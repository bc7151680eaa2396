export * from './channel';
export * from './endpoint';
export * from './errors';
export * from './fields';
export * from './health';
