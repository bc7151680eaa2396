const found = new WeakMap<object, unknown[]>();

/** The unacknowledged items of a page or bucket. Each is searched once, however often it is asked about. */
export function unsentIn<Item extends { synced: boolean }>(group: Item[] | Record<string, Item>): Item[] {
  if (!found.has(group)) {
    const unsent = Object.values(group).filter((item) => !item.synced);
    found.set(group, unsent);
  }
  return found.get(group) as Item[];
}

export function countUnsent(groups: Parameters<typeof unsentIn>[0][]): number {
  return groups.reduce((count, group) => count + unsentIn(group).length, 0);
}

export function firstUnsent<Item extends { synced: boolean }>(
  groups: (Item[] | Record<string, Item>)[],
  count: number,
): Item[] {
  const items: Item[] = [];
  for (const group of groups) {
    if (items.length >= count) break;
    items.push(...unsentIn(group));
  }
  return items.slice(0, count);
}
