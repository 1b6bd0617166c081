import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useTranslate } from '../../../contexts/TranslationContext';
import { useScrollPosition } from '../../../hooks/useScrollPosition';
import { getLineHeight } from '../../../theme/metrics';
import { BodyText } from '../../../theme/typography';
import { canScroll, getPageOffset, type PageDirection } from './notesPaging';
import { OverflowArrow } from './OverflowArrow';

export interface NotesPager {
  /** Returns false, without scrolling, when the notes are already at that end. */
  scrollByPage(direction: PageDirection): boolean;
}

interface SongNotesProps {
  ref: Ref<NotesPager>;
  songId: string;
  notes: string;
  size: number;
  /** Called by a tap on notes that do not fit. */
  onExpand?(): void;
}

/** Fills the remaining height, keeps at least one line, and starts at the top for each song. */
export function SongNotes({ ref, songId, notes, size, onExpand }: SongNotesProps): ReactNode {
  const t = useTranslate();
  const scrollViewRef = useRef<ScrollView>(null);
  const [overflow, setOverflow] = useState<'none' | 'below' | 'onlyAbove'>('none');
  const lineHeight = getLineHeight(size);
  const isExpandable = overflow !== 'none' && onExpand !== undefined;

  const { scrollProps, getPosition, setOffset } = useScrollPosition(position => {
    const overflowAtEnd = canScroll(position, 'back') ? 'onlyAbove' : 'none';
    setOverflow(canScroll(position, 'forward') ? 'below' : overflowAtEnd);
  });

  // Not animated, so that the next pedal press counts from the final offset.
  const scrollToOffset = useLatestCallback((offset: number) => {
    if (offset !== getPosition().offset) {
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      setOffset(offset);
    }
  });

  useImperativeHandle(ref, () => ({
    scrollByPage(direction) {
      if (!canScroll(getPosition(), direction)) {
        return false;
      }
      scrollToOffset(getPageOffset(getPosition(), direction, lineHeight));
      return true;
    },
  }));

  useLayoutEffect(() => scrollToOffset(0), [songId, scrollToOffset]);

  return (
    // minHeight and not flexBasis: Yoga keeps a view's first flex basis.
    <View style={[styles.container, { minHeight: lineHeight }]}>
      <ScrollView
        {...scrollProps}
        ref={scrollViewRef}
        testID="song-notes"
        tabIndex={0}
        alwaysBounceVertical={false}
      >
        <BodyText
          size={size}
          role={isExpandable ? 'button' : undefined}
          accessibilityHint={isExpandable ? t('play.expandNotes') : undefined}
          suppressHighlighting
          onPress={isExpandable ? onExpand : undefined}
        >
          {notes}
        </BodyText>
      </ScrollView>
      {overflow === 'below' && <OverflowArrow />}
    </View>
  );
}

const styles = StyleSheet.create({
  // With `flex: 1`, Yoga would ignore the text's height. The notes must shrink before the hint.
  container: { flexGrow: 1, flexShrink: 1000 },
});
