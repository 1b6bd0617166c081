import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/controls/Icon';

const OVERFLOW_TOLERANCE = 8;

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface SongScrollViewProps extends ScrollViewProps {
  songId: string;
  /** Stretches short content to the view's height. Otherwise the view fits its content. */
  isFilling?: boolean;
}

/** Starts at the top for each song, and shows an arrow in the margin while there is more below. */
export function SongScrollView({
  songId,
  isFilling,
  style,
  ...props
}: SongScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const metricsRef = useRef<ScrollMetrics>({
    offset: 0,
    viewportHeight: Infinity,
    contentHeight: 0,
  });
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setHasMoreBelow(contentHeight - viewportHeight - offset > OVERFLOW_TOLERANCE);
  }

  useLayoutEffect(() => {
    if (metricsRef.current.offset > 0) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [songId]);

  return (
    <View style={style}>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        style={isFilling ? styles.filling : styles.fitting}
        onScroll={event => updateMetrics({ offset: event.nativeEvent.contentOffset.y })}
        onLayout={event => updateMetrics({ viewportHeight: event.nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        {...props}
      />
      {hasMoreBelow && (
        <View testID="overflow-arrow" style={styles.arrow}>
          <Icon name="arrow-down-bold" size={20} color="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
  fitting: { flexGrow: 0 },
  arrow: { position: 'absolute', right: -16, bottom: 4, pointerEvents: 'none' },
});
