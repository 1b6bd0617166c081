import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { useTranslate } from '../../contexts/TranslationContext';
import type { SetlistOverview } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';
import { Row } from '../../theme/layout';

interface ListActionsProps {
  setlist: SetlistOverview;
  onAddSection(): void;
  onSelectSongs(): void;
}

const BUTTON_PROPS = { variant: 'plain', fontSize: 17, iconColor: 'accent' } as const;

/** The buttons below the last row. */
export function ListActions({ setlist, onAddSection, onSelectSongs }: ListActionsProps): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();

  return (
    <Row style={styles.row}>
      <Button
        {...BUTTON_PROPS}
        icon="format-page-break"
        label={t('sectionEditor.add')}
        onPress={onAddSection}
      />
      {setlist.songCount > 0 ? (
        <Button
          {...BUTTON_PROPS}
          icon="checkbox-multiple-marked-outline"
          label={t('songSelection.start')}
          onPress={onSelectSongs}
        />
      ) : (
        <Button
          {...BUTTON_PROPS}
          icon="playlist-plus"
          label={t('setlistMenu.actions.addFromOtherSets')}
          onPress={() => navigation.navigate('AddSongs', { setlistId: setlist.id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'center', padding: 8 },
});
