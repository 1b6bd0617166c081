import { appendNameSuffix } from '../model/setlist';

/** Returns a key that is equal for names that differ only in case, outer spaces or Unicode form. */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Renames each repeated name to "Name (n)", with the first n from 2 that no other set uses. */
export function deduplicateNames<T extends { name: string }>(sets: readonly T[]): T[] {
  const reservedKeys = new Set(sets.map(set => getNameKey(set.name)));
  const seenKeys = new Set<string>();
  // Keyed by numbered name, because long names that differ can be truncated to the same one.
  const nextNumberByKey = new Map<string, number>();

  function reserveNumberedName(name: string): string {
    const probedKeys: string[] = [];
    for (let number = 2; ;) {
      const numberedName = appendNameSuffix(name, `(${number})`);
      const key = getNameKey(numberedName);
      probedKeys.push(key);
      if (!reservedKeys.has(key)) {
        reservedKeys.add(key);
        probedKeys.forEach(probedKey => nextNumberByKey.set(probedKey, number + 1));
        return numberedName;
      }
      number = nextNumberByKey.get(key) ?? number + 1;
    }
  }

  return sets.map(set => {
    const key = getNameKey(set.name);
    const name = seenKeys.has(key) ? reserveNumberedName(set.name) : set.name;
    seenKeys.add(key);
    return { ...set, name };
  });
}

export function removeExtension(fileName: string): string {
  return fileName.replace(/(?:\.(?:csv|tsv|te?xt|md|markdown|xls[xm]?))+$/i, '');
}
