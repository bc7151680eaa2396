import type { TitleStatus } from '../titles/title';

/** An import or a restore only adds: it marks an unmarked title, or raises any other to seen. */
export function importChanges(current: TitleStatus, imported: TitleStatus): boolean {
  return imported !== current && (imported === 'seen' || current === 'unseen');
}
