import type { TFunction } from 'i18next';

import { joinLabels } from '../../locales/formatters';
import type { SongField } from '../../model/song';

export function formatFieldNames(t: TFunction, fields: readonly SongField[]): string {
  return joinLabels(...fields.map(field => t(`song.fields.${field}`)));
}
