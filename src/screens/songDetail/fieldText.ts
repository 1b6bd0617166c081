import type { TFunction } from 'i18next';

import { formatMeter } from '../../locales/formatMeter';
import { joinDetails, joinLabels } from '../../locales/formatters';
import { formatSongInput, isEmptyValue, type SongField, type SongFields } from '../../model/song';
import { listDifferingFields } from '../../model/usualValues';

export function getShortFieldLabel(t: TFunction, field: SongField): string {
  return field === 'startChord' ? t('songDetail.chord') : t(`song.fields.${field}`);
}

export function formatFieldValue(t: TFunction, song: SongFields, field: SongField): string {
  return field === 'meter' ? formatMeter(t, song.meter) : formatSongInput(song)[field];
}

function describeOwnValue(t: TFunction, copy: SongFields, field: SongField): string {
  switch (field) {
    case 'hint':
    case 'notes':
      return t(`songDetail.own.${field}`);
    case 'bpm':
      return t('song.bpmValue', { bpm: copy.bpm });
    default:
      return `${getShortFieldLabel(t, field)} ${formatFieldValue(t, copy, field)}`;
  }
}

/** Returns text such as "Key Dm · 92 BPM", or '' for a copy that has the usual values. */
export function describeDifferences(
  t: TFunction,
  copy: SongFields,
  usualValues: SongFields,
): string {
  const fields = listDifferingFields(copy, usualValues);
  const ownFields = fields.filter(field => !isEmptyValue(copy[field]));
  const missingLabels = fields
    .filter(field => isEmptyValue(copy[field]))
    .map(field => getShortFieldLabel(t, field));
  return joinDetails(
    ...ownFields.map(field => describeOwnValue(t, copy, field)),
    missingLabels.length > 0 && t('songDetail.missing', { fields: joinLabels(...missingLabels) }),
  );
}
