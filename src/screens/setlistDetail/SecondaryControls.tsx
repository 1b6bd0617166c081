import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonFrame, MAX_BUTTON_FONT_SCALE } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { MODE_ICONS } from '../../components/session/modeIcons';
import { useTranslate } from '../../contexts/TranslationContext';
import { countWeakScores } from '../../model/score';
import type { SetlistOverview } from '../../model/setlist';
import { useStackNavigation } from '../../navigation/routes';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { BodyText } from '../../theme/typography';
import type { FooterSpace } from './useFooterSpace';

interface SecondaryControlsProps extends PropsWithChildren {
  setlist: SetlistOverview;
  space: FooterSpace;
  onPracticeWeak(): void;
}

const FONT_SIZE = 16;
const GAP = 8;
const PAIR_GAP = 2;
/** A button's horizontal padding and borders. */
const BUTTON_INSET = 16;
/** An icon with its gap. */
const ICON_WIDTH = 28;

/** Add song, Add from other sets and Practice weak songs, with as many words as fit in one row. */
export function SecondaryControls({
  setlist,
  space,
  onPracticeWeak,
  children,
}: SecondaryControlsProps): ReactNode {
  const { id: setlistId, songCount, scoreCounts } = setlist;
  const t = useTranslate();
  const navigation = useStackNavigation();
  const weakCount = countWeakScores(scoreCounts);
  const isEmpty = songCount === 0;
  const isCompact = space.variant === 'compact';
  const isStacked = space.variant === 'side';
  const addLabel = t('setlistDetail.addSong');
  const pickLabel = t('setlistMenu.actions.addFromOtherSets');
  const weakLabel = t('setlistDetail.practiceWeak', { weakCount });

  const measureButton = (label: string): number =>
    space.measureLabel(label, FONT_SIZE) + BUTTON_INSET;
  const pairWidth = space.width - (isStacked ? 0 : measureButton(weakLabel) + GAP);
  const spareWidth = pairWidth - measureButton(addLabel) - PAIR_GAP - MIN_TARGET_SIZE;
  const hasAddLabel = isEmpty || (!isCompact && spareWidth >= 0);
  const hasAddIcon = isEmpty || !hasAddLabel || spareWidth >= ICON_WIDTH;
  const hasPickLabel = !isCompact && spareWidth >= ICON_WIDTH + measureButton(pickLabel);
  const weakButtonProps = {
    disabled: weakCount === 0,
    onPress: onPracticeWeak,
    style: [styles.button, styles.shrinking],
  };

  return (
    <View style={isStacked ? styles.column : styles.row}>
      <View style={styles.pair}>
        <Button
          variant={isEmpty ? 'filled' : 'neutral'}
          icon={hasAddIcon ? 'plus' : undefined}
          label={addLabel}
          fontSize={FONT_SIZE}
          isIconOnly={!hasAddLabel}
          onPress={() => navigation.navigate('SongEditor', { setlistId })}
          style={[styles.button, !isEmpty && styles.leftHalf]}
        />
        {!isEmpty && (
          <Button
            icon="playlist-plus"
            label={pickLabel}
            fontSize={FONT_SIZE}
            isIconOnly={!hasPickLabel}
            onPress={() => navigation.navigate('AddSongs', { setlistId })}
            style={[hasPickLabel === hasAddLabel && styles.button, styles.rightHalf]}
          />
        )}
      </View>
      {isCompact ? (
        <ButtonFrame {...weakButtonProps} variant="neutral" aria-label={weakLabel}>
          <Icon name={MODE_ICONS.retry} size={22} />
          <BodyText
            aria-hidden
            size={FONT_SIZE}
            weight="medium"
            maxFontScale={MAX_BUTTON_FONT_SCALE}
          >
            {weakCount}
          </BodyText>
        </ButtonFrame>
      ) : (
        <Button {...weakButtonProps} label={weakLabel} fontSize={FONT_SIZE} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  column: { gap: GAP },
  // Without a height, Yoga measures a row of growing buttons at its parent's full width.
  pair: { flexDirection: 'row', flexGrow: 1, gap: PAIR_GAP, height: MIN_TARGET_SIZE },
  button: { flexGrow: 1, paddingHorizontal: 6 },
  shrinking: { flexShrink: 1 },
  leftHalf: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  rightHalf: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
});
