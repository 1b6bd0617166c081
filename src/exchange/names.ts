import { appendNameSuffix } from '../model/setlist';

/** Returns a key that is equal for names that differ only in case, outer spaces or Unicode form. */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Renames each repeated name to "Name (n)", with the first n from 2 that no other set uses. */
export function deduplicateNames<T extends { name: string }>(sets: readonly T[]): T[] {
  const reservedKeys = new Set(sets.map(set => getNameKey(set.name)));
  const lastNumberByKey = new Map<string, number>();
  return sets.map(set => {
    const key = getNameKey(set.name);
    let suffixNumber = lastNumberByKey.get(key) ?? 1;
    let name = set.name;
    while (lastNumberByKey.has(key) && reservedKeys.has(getNameKey(name))) {
      suffixNumber += 1;
      name = appendNameSuffix(set.name, `(${suffixNumber})`);
    }
    lastNumberByKey.set(key, suffixNumber);
    reservedKeys.add(getNameKey(name));
    return { ...set, name };
  });
}
