import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { mergeWithUsualValues } from '../../exchange/parse/text/buildTextSet';
import { formatMeter } from '../../locales/formatMeter';
import { joinDetails } from '../../locales/formatters';
import { getComparisonKey } from '../../model/songIdentity';
import { formatLength } from '../../model/songLength';
import { useUsualValues } from '../../queries/usePastedSetlist';
import type { ReviewedLine } from './lineChoices';
import type { LineKind } from './LineIcon';

interface LineDescription {
  kind: LineKind;
  title: string;
  key: string;
  details: string;
}

/** Describes what importing the line will do. */
export function useLineDescription(line: ReviewedLine): LineDescription {
  const t = useTranslate();
  const { formatDay } = useFormatters();
  const usualValues = useUsualValues(line.knownSong?.identity ?? null);
  const { role, song, date, candidates } = line;

  if (role !== 'song') {
    const title = role === 'date' && date ? formatDay(date, 'fullDate') : line.text;
    const details = role === 'omitted' ? t('paste.omitted') : t(`paste.roles.${role}`);
    return { kind: role, title, key: '', details };
  }

  if (line.hasOpenQuestion && candidates.length === 0) {
    return { kind: 'question', title: song.title, key: '', details: t('paste.songQuestion') };
  }

  if (line.hasOpenQuestion) {
    const { title, artist } = candidates[0]!;
    const hasSameTitle = getComparisonKey(title) === getComparisonKey(song.title);
    const details =
      hasSameTitle && candidates.length > 1
        ? t('paste.whichQuestion')
        : t('paste.matchQuestion', { title: joinDetails(title, hasSameTitle && artist) });
    return { kind: 'question', title: song.title, key: song.key, details };
  }

  const { key, bpm } = usualValues ? mergeWithUsualValues(song, usualValues) : song;
  const knownLabel = t(usualValues?.notes ? 'paste.knownWithNotes' : 'paste.known');
  return {
    kind: usualValues ? 'known' : 'song',
    title: (usualValues ?? song).title,
    key,
    details: joinDetails(
      usualValues ? knownLabel : t('paste.roles.song'),
      line.isTruncated && t('paste.truncated'),
      !usualValues && song.artist,
      bpm !== null && t('song.bpmValue', { bpm }).replace(' ', '\u00A0'),
      song.meter && formatMeter(t, song.meter),
      song.lengthSeconds !== null && formatLength(song.lengthSeconds),
      ...song.notes.split('\n', 3),
    ),
  };
}
