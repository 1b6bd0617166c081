import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useListRowStyle } from '../../components/layout/useListRowStyle';
import { SectionHeading } from '../../components/setlist/SectionHeading';
import { SongLines } from '../../components/song/SongLines';
import { useTranslate } from '../../contexts/TranslationContext';
import { createExcerpt } from '../../exchange/messages';
import type { ParsedSet } from '../../exchange/parse/preview';
import { joinDetails } from '../../locales/formatters';
import type { SetlistColor } from '../../model/setlist';
import type { SongFields } from '../../model/song';
import { groupBySection } from '../../model/songGroups';
import { formatLength } from '../../model/songLength';
import { PagedItems } from './PagedItems';

const INITIAL_SONG_COUNT = 3;

function formatDetails({ artist, lengthSeconds, meter, notes }: SongFields): string {
  const length = lengthSeconds !== null && formatLength(lengthSeconds);
  return joinDetails(artist, length, meter, createExcerpt(notes.trim().replaceAll('\n', ' · ')));
}

export function ParsedSongList({ set, color }: { set: ParsedSet; color: SetlistColor }): ReactNode {
  const t = useTranslate();
  const rowStyle = useListRowStyle();
  const items = groupBySection(set.songs, set.sections).flatMap(({ section, songs }) => [
    ...(section ? [{ name: section.name, count: songs.length }] : []),
    ...songs,
  ]);
  const lastShownSong = set.songs[INITIAL_SONG_COUNT - 1];
  const initialCount = lastShownSong ? items.indexOf(lastShownSong) + 1 : items.length;

  return (
    <PagedItems
      items={items}
      initialCount={Math.min(initialCount, 2 * INITIAL_SONG_COUNT)}
      renderItem={item =>
        'fields' in item ? (
          <View accessible style={rowStyle}>
            <SongLines song={item.fields} details={formatDetails(item.fields)} />
          </View>
        ) : (
          <SectionHeading
            name={item.name}
            details={t('common.songCount', { count: item.count })}
            color={color}
          />
        )
      }
    />
  );
}
