import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { listSizeDetails } from '../../components/setlist/listSizeDetails';
import { SectionLabels } from '../../components/setlist/SectionHeading';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinDetails } from '../../locales/formatters';
import type { SetlistColor } from '../../model/setlist';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { getSetlistTint } from '../../theme/palettes';
import type { ListItem } from './listItems';
import { contentStyles, getItemHeight, INITIAL_ROW_COUNT } from './rowLayout';
import { SongRowContent } from './SongRowContent';

interface ListPreviewProps {
  items: readonly ListItem[];
  color: SetlistColor;
  header: ReactNode;
}

/** The list's first screenful without controls and animated cells, which delay its first frame. */
export function ListPreview({ items, color, header }: ListPreviewProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();

  return (
    <View style={styles.list}>
      {header}
      {items.slice(0, INITIAL_ROW_COUNT).map(item => {
        const rowStyle = {
          height: getItemHeight(item.type, theme.fontScale),
          backgroundColor: item.type === 'section' ? getSetlistTint(color) : undefined,
          borderBottomColor: theme.line,
        };
        return (
          <View key={item.id} style={[contentStyles[item.type], styles.row, rowStyle]}>
            {item.type === 'song' ? (
              <SongRowContent item={item} />
            ) : (
              <SectionLabels
                name={item.section.name}
                details={joinDetails(...listSizeDetails(t, item))}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  row: { paddingRight: MIN_TARGET_SIZE, borderBottomWidth: 1 },
});
