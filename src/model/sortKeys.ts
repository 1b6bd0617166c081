export type SortKeys = readonly (string | number)[];

/** Compares by the first key that differs. Text compares by code unit, not by locale. */
export function compareSortKeys(a: SortKeys, b: SortKeys): number {
  const index = a.findIndex((key, keyIndex) => key !== b[keyIndex]);
  if (index === -1) {
    return 0;
  }
  return a[index]! < b[index]! ? -1 : 1;
}
