/** A sorted copy. ISO instants sort as plain text, far faster than with localeCompare. */
export function newestFirst<Key extends string, T extends Record<Key, string>>(
  records: readonly T[],
  key: Key,
): T[] {
  return [...records].sort((a, b) => {
    if (a[key] === b[key]) return 0;
    return a[key] > b[key] ? -1 : 1;
  });
}
