export * from './api';
export * from './consensus';
export {
  fitsKind,
  invitePath,
  listNameSchema,
  MAX_LIST_MEMBERS,
  MAX_LIST_NAME_LENGTH,
  MAX_LIST_TITLES,
  withUpdates,
} from './list';
export type { Invite, ListKind, ListMember, ListSummary, ListUpdate, Opinion, SharedList } from './list';
export * from './together';
