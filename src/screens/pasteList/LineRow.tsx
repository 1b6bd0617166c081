import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import { SETLIST_COLORS } from '../../model/setlist';
import { Fill } from '../../theme/layout';
import { MIN_TARGET_SIZE, PAGE_PADDING } from '../../theme/metrics';
import { getSetlistTint } from '../../theme/palettes';
import { BodyText, Caption, RowTitle } from '../../theme/typography';
import type { ReviewedLine } from './lineChoices';
import { LineIcon } from './LineIcon';
import { useLineDescription } from './useLineDescription';

interface LineRowProps {
  line: ReviewedLine;
  onPress(line: ReviewedLine): void;
}

interface HeadingRowProps extends LineRowProps {
  songCount: number;
}

/** Beyond this, a long word no longer fits between the row's icons. */
const MAX_FONT_SCALE = 1.4;

export function HeadingRow({ line, songCount, onPress }: HeadingRowProps): ReactNode {
  const details = useTranslate()('common.songCount', { count: songCount });

  return (
    <Touchable
      aria-label={joinLabels(line.text, details)}
      onPress={() => onPress(line)}
      style={[styles.row, { backgroundColor: getSetlistTint(SETLIST_COLORS.blue) }]}
    >
      <BodyText weight="semiBold" numberOfLines={1} style={styles.heading}>
        {line.text}
      </BodyText>
      <Caption numberOfLines={1} maxFontScale={MAX_FONT_SCALE}>
        {details}
      </Caption>
      <Icon name="chevron-down" color="muted" />
    </Touchable>
  );
}

export function LineRow({ line, onPress }: LineRowProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const { kind, title, key, details } = useLineDescription(line);

  return (
    <Touchable
      aria-label={joinLabels(title, key && `${t('song.fields.key')} ${key}`, details)}
      onPress={() => onPress(line)}
      style={[styles.row, styles.separated, { borderBottomColor: theme.line }]}
    >
      <LineIcon kind={kind} />
      <Fill>
        {line.role === 'song' ? (
          <RowTitle maxFontScale={MAX_FONT_SCALE} numberOfLines={2}>
            {title}
          </RowTitle>
        ) : (
          <Caption weight="medium" maxFontScale={MAX_FONT_SCALE} numberOfLines={2}>
            {title}
          </Caption>
        )}
        {kind === 'question' ? (
          <Caption color="hint" weight="medium" maxFontScale={MAX_FONT_SCALE} numberOfLines={4}>
            {details}
          </Caption>
        ) : (
          <Caption maxFontScale={MAX_FONT_SCALE} numberOfLines={3}>
            {details}
          </Caption>
        )}
      </Fill>
      {key !== '' && (
        <RowTitle
          weight="semiBold"
          size={key.length > 4 ? 17 : 21}
          maxFontScale={MAX_FONT_SCALE}
          numberOfLines={1}
          style={styles.key}
        >
          {key}
        </RowTitle>
      )}
      <Icon name="chevron-down" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 8,
    paddingHorizontal: PAGE_PADDING,
  },
  separated: { borderBottomWidth: 1 },
  heading: { flex: 1, minWidth: '30%' },
  key: { flexShrink: 0, maxWidth: '25%' },
});
