export const hasSameEntries = <T>(a: ReadonlyMap<string, T>, b: ReadonlyMap<string, T>) =>
  a.size === b.size && Array.from(a.keys()).every((key) => a.get(key) === b.get(key));
