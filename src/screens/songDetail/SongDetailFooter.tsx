import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button, MAX_BUTTON_FONT_SCALE, PrimaryButton } from '../../components/controls/Button';
import { useStartSession } from '../../components/session/useStartSession';
import { useTranslate } from '../../contexts/TranslationContext';
import { useContentWidth } from '../../hooks/useContentWidth';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import type { Song } from '../../model/song';
import { useStackNavigation } from '../../navigation/routes';
import { Column } from '../../theme/layout';
import { measureTextWidth } from '../../theme/measureText';
import { scaleFontSize } from '../../theme/typography';

const FONT_SIZE = 20;
/** The row's width without its two labels: margins, gaps, padding, borders and icons. */
const ROW_INSET = 148;

/** `copy` represents the song in the editor and in Play. */
export function SongDetailFooter({ copy }: { copy: Song }): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const startSession = useStartSession();
  const isRow = !usePhoneLandscape();
  const fontSize = scaleFontSize(useTheme(), FONT_SIZE, MAX_BUTTON_FONT_SCALE);
  const editLabel = t('songDetail.edit');
  const practiceLabel = t('songDetail.practice');
  const spareWidth =
    useContentWidth() -
    ROW_INSET -
    measureTextWidth(practiceLabel, { fontSize, weight: 'semiBold' });
  const hasEditLabel = spareWidth >= measureTextWidth(editLabel, { fontSize, weight: 'medium' });

  return (
    <Column style={isRow && styles.row}>
      <Button
        icon="pencil-outline"
        label={editLabel}
        isIconOnly={isRow && !hasEditLabel}
        onPress={() =>
          navigation.navigate('SongEditor', { setlistId: copy.setlistId, songId: copy.id })
        }
        style={styles.edit}
      />
      <PrimaryButton
        icon={spareWidth >= 0 ? 'play' : undefined}
        fontSize={FONT_SIZE}
        label={practiceLabel}
        onPress={() => startSession({ setlistId: null, mode: 'single', songOrder: [copy.id] })}
        style={isRow && styles.practice}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  edit: { paddingHorizontal: 13 },
  practice: { flex: 1 },
});
