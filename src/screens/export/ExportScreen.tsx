import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Header } from '../../components/layout/Header';
import { LIST_BATCHING } from '../../components/layout/listBatching';
import { Screen } from '../../components/layout/Screen';
import { SetlistChoiceRow } from '../../components/setlist/SetlistChoiceRow';
import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { joinDetails } from '../../locales/formatters';
import { type SetlistOverview, sumSongCounts } from '../../model/setlist';
import type { RouteProps } from '../../navigation/routes';
import { useSetlists } from '../../queries/useSetlists';
import { Row } from '../../theme/layout';
import { PAGE_PADDING } from '../../theme/metrics';
import { Caption, MAX_HEADING_FONT_SCALE } from '../../theme/typography';
import { ExportFooter } from './ExportFooter';

export function ExportScreen({ route }: RouteProps<'Export'>): ReactNode {
  const { setlistId: initialId } = route.params;
  const t = useTranslate();
  const theme = useTheme();
  const { formatDay } = useFormatters();
  const setlists = useSetlists();
  // The preselected setlist comes first, so that it is in view.
  const listedSetlists = [...setlists].sort(
    (a, b) => Number(b.id === initialId) - Number(a.id === initialId),
  );
  // Null selects all setlists.
  const [selectedId, setSelectedId] = useState(initialId ?? null);
  const selection = setlists.filter(setlist => selectedId === null || setlist.id === selectedId);

  function renderChoice(setlist?: SetlistOverview): ReactElement {
    const id = setlist?.id ?? null;
    const backgroundColor = id === selectedId ? theme.accentTint : theme.page;
    const choiceProps = {
      description: joinDetails(
        t('common.songCount', { count: setlist?.songCount ?? sumSongCounts(setlists) }),
        setlist?.date && formatDay(setlist.date, 'date'),
      ),
      isChecked: id === selectedId,
      onPress: () => setSelectedId(id),
    };
    return (
      <View style={[styles.row, { backgroundColor, borderBottomColor: theme.line }]}>
        {setlist ? (
          <SetlistChoiceRow setlist={setlist} {...choiceProps} />
        ) : (
          <ChoiceRow role="radio" label={t('export.all')} {...choiceProps} />
        )}
      </View>
    );
  }

  return (
    <Screen
      header={<Header title={t('export.title')} />}
      footer={<ExportFooter key={selectedId} selection={selection} onSelect={setSelectedId} />}
    >
      <FlatList
        {...LIST_BATCHING}
        role="radiogroup"
        aria-label={t('setlists.title')}
        data={listedSetlists}
        ListHeaderComponent={
          <>
            <Row gap={12} style={styles.intro}>
              <Icon name="file-table-outline" size={28} color="accent" />
              <Caption maxFontScale={MAX_HEADING_FONT_SCALE}>{t('export.intro')}</Caption>
            </Row>
            {renderChoice()}
          </>
        }
        renderItem={({ item }) => renderChoice(item)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { padding: PAGE_PADDING },
  row: { paddingVertical: 2, paddingHorizontal: PAGE_PADDING, borderBottomWidth: 1 },
});
