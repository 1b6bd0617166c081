import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, PrimaryButton } from '../../components/controls/Button';
import { useTranslate } from '../../contexts/TranslationContext';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useFontScale } from '../../hooks/useFontScale';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import { useStackNavigation } from '../../navigation/routes';
import { Column } from '../../theme/layout';
import { BodyText, FieldLabel, Heading, MAX_HEADING_FONT_SCALE } from '../../theme/typography';
import { SetlistsIllustration } from './SetlistsIllustration';

// Estimates of the other content. The illustration takes the height that remains.
const HEADER_AND_SPACING_HEIGHT = 104;
const BUTTONS_HEIGHT = 184;
const TEXT_HEIGHT = 136;

export function NoSetlists(): ReactNode {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const isLandscape = usePhoneLandscape();
  const width = useContentWidth();
  const { top, bottom } = useSafeAreaInsets();
  const height = useSafeAreaFrame().height - top - bottom - HEADER_AND_SPACING_HEIGHT;
  // Larger text has both taller and more lines.
  const textHeight = TEXT_HEIGHT * Math.min(useFontScale(), MAX_HEADING_FONT_SCALE) ** 2;
  const columnStyle = isLandscape ? styles.landscapeColumn : styles.column;

  return (
    <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}>
      <Column gap={16} style={columnStyle}>
        <SetlistsIllustration
          maxWidth={isLandscape ? width / 2 : width}
          maxHeight={height - textHeight - (isLandscape ? 0 : BUTTONS_HEIGHT)}
        />
        <Column gap={4}>
          <FieldLabel color="accent" align="center">
            {t('common.appName')}
          </FieldLabel>
          <Heading align="center">{t('setlists.emptyTitle')}</Heading>
          <BodyText color="muted" align="center" maxFontScale={MAX_HEADING_FONT_SCALE}>
            {t('setlists.emptyMessage')}
          </BodyText>
        </Column>
      </Column>
      <Column style={columnStyle}>
        <PrimaryButton
          icon="plus"
          label={t('setlists.create')}
          onPress={() => navigation.navigate('SetlistEditor', {})}
        />
        <Button
          icon="tray-arrow-down"
          label={t('import.title')}
          onPress={() => navigation.navigate('Import')}
        />
        <Button
          icon="clipboard-outline"
          label={t('setlists.pasteList')}
          onPress={() => navigation.navigate('PasteList')}
        />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: 12,
    paddingHorizontal: 32,
  },
  column: { width: '100%', maxWidth: 376 },
  landscapeContent: { flexDirection: 'row', gap: 32, paddingHorizontal: 16 },
  // Not `flex: 1`: after a rotation, Yoga keeps the portrait heights as the flex bases.
  landscapeColumn: { flexGrow: 1, width: 0 },
});
