import { StyleSheet } from 'react-native';

import { getRowHeight, PAGE_PADDING } from '../../theme/metrics';
import type { ListItem } from './listItems';

/** One screenful on a phone. */
export const INITIAL_ROW_COUNT = 8;

/** A heading holds two lines too, with less padding than a song's row. */
const SECTION_HEIGHT_REDUCTION = 14;

export function getItemHeight(type: ListItem['type'], fontScale: number): number {
  return getRowHeight(fontScale) - (type === 'section' ? SECTION_HEIGHT_REDUCTION : 0);
}

/** The part of a row that is left of the drag handle. */
export const contentStyles = StyleSheet.create({
  song: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 8 },
  section: { flexDirection: 'row', alignItems: 'center', paddingLeft: PAGE_PADDING },
});
