import type { TFunction } from 'i18next';

import type { SectionFields } from '../../model/section';

/** Returns the first "Set N" that is unused. Songs above the first heading count as "Set 1". */
export function getDefaultSectionName(
  t: TFunction,
  sections: readonly SectionFields[],
  startPosition: number,
): string {
  const usedNames = new Set(sections.map(section => section.name));
  const hasUnnamedFirstSet = startPosition > 0 && sections[0]?.startPosition !== 0;
  let number = hasUnnamedFirstSet ? 2 : 1;
  while (usedNames.has(t('sectionEditor.defaultName', { number }))) {
    number += 1;
  }
  return t('sectionEditor.defaultName', { number });
}
