import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../contexts/TranslationContext';
import { getLineHeight } from '../../../theme/metrics';
import { BodyText } from '../../../theme/typography';
import { canScroll, getPageOffset, type PageDirection, type ScrollPosition } from './notesPaging';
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
  const positionRef = useRef<ScrollPosition>({
    offset: 0,
    viewportHeight: Infinity,
    contentHeight: 0,
  });
  const [overflow, setOverflow] = useState<'none' | 'below' | 'onlyAbove'>('none');
  const lineHeight = getLineHeight(size);
  const isExpandable = overflow !== 'none' && onExpand !== undefined;

  function updatePosition(changes: Partial<ScrollPosition>): void {
    const position = { ...positionRef.current, ...changes };
    positionRef.current = position;
    const overflowAtEnd = canScroll(position, 'back') ? 'onlyAbove' : 'none';
    setOverflow(canScroll(position, 'forward') ? 'below' : overflowAtEnd);
  }

  useImperativeHandle(ref, () => ({
    scrollByPage(direction) {
      if (!canScroll(positionRef.current, direction)) {
        return false;
      }
      const offset = getPageOffset(positionRef.current, direction, lineHeight);
      // Not animated, so that the next press counts from the final offset.
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      updatePosition({ offset });
      return true;
    },
  }));

  useLayoutEffect(() => {
    if (positionRef.current.offset > 0) {
      positionRef.current = { ...positionRef.current, offset: 0 };
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [songId]);

  return (
    // minHeight and not flexBasis: Yoga keeps a view's first flex basis.
    <View style={[styles.container, { minHeight: lineHeight }]}>
      <ScrollView
        ref={scrollViewRef}
        testID="song-notes"
        tabIndex={0}
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onScroll={event => updatePosition({ offset: event.nativeEvent.contentOffset.y })}
        onLayout={event => updatePosition({ viewportHeight: event.nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updatePosition({ contentHeight })}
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
