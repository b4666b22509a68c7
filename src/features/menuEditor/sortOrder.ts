/** Orders `entries` by `ids`. Entries that a colleague has added meanwhile go last. */
export function sortByIds<Entry extends { id: string }>(entries: Entry[], ids: string[]): Entry[] {
  const indexes = new Map(ids.map((id, index) => [id, index]));
  const getIndex = (entry: Entry) => indexes.get(entry.id) ?? ids.length;
  return [...entries].sort((first, second) => getIndex(first) - getIndex(second));
}

export function moveId(ids: string[], id: string, targetIndex: number): string[] {
  const otherIds = ids.filter(otherId => otherId !== id);
  return [...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)];
}
