import { foldText } from '../../model/text';
import { getShortText } from './cells/textCell';

export function splitHeaderWords(text: string): string[] {
  const spacedText = getShortText(text)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[#№º]/g, ' number ');
  return foldText(spacedText).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns `text` without case, accents, spaces and punctuation. */
export function getHeaderKey(text: string): string {
  return splitHeaderWords(text).join('');
}

/** `names` is comma-separated. */
export function parseNameList(names: string): string[] {
  return names.split(',').map(getHeaderKey);
}
