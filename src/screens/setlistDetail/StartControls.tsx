import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, PrimaryButton } from '../../components/controls/Button';
import { useStartSession } from '../../components/session/useStartSession';
import { useTranslate } from '../../contexts/TranslationContext';
import type { SetlistOverview } from '../../model/setlist';
import { useActiveSession } from '../../queries/useActiveSession';
import { type OrderMode, OrderSelector } from './OrderSelector';
import { SecondaryControls } from './SecondaryControls';
import { useFooterSpace } from './useFooterSpace';

const PERFORM_FONT_SIZE = 19;
const START_FONT_SIZE = 21;
/** The icons, padding and borders of Perform and Start, and the gap between them. */
const START_ROW_INSET = 116;

export function StartControls({ setlist }: { setlist: SetlistOverview }): ReactNode {
  const { id: setlistId, songCount } = setlist;
  const t = useTranslate();
  const space = useFooterSpace();
  const [mode, setMode] = useState<OrderMode>('inOrder');
  const startSession = useStartSession();
  const hasPausedSession = useActiveSession()?.setlistId === setlistId;
  const isEmpty = songCount === 0;
  const isCompact = space.variant === 'compact';
  const performLabel = t('modes.perform');
  const startLabel = t('setlistDetail.start');
  const labelsWidth =
    space.measureLabel(performLabel, PERFORM_FONT_SIZE) +
    space.measureLabel(startLabel, START_FONT_SIZE);
  const orderSelector = !isEmpty && <OrderSelector mode={mode} space={space} onChange={setMode} />;

  return (
    <>
      <SecondaryControls
        setlist={setlist}
        space={space}
        onPracticeWeak={() => startSession({ setlistId, mode: 'retry' })}
      >
        {isCompact && orderSelector}
      </SecondaryControls>
      {!isCompact && orderSelector}
      <View style={styles.row}>
        <Button
          variant={hasPausedSession ? 'neutral' : 'accent'}
          icon="microphone-variant"
          label={performLabel}
          fontSize={PERFORM_FONT_SIZE}
          isIconOnly={labelsWidth + START_ROW_INSET > space.width}
          disabled={isEmpty}
          onPress={() => startSession({ setlistId, mode: 'perform' })}
          style={styles.perform}
        />
        <PrimaryButton
          // The banner's Resume is then the screen's main action.
          variant={hasPausedSession ? 'accent' : 'filled'}
          icon="play"
          label={startLabel}
          fontSize={START_FONT_SIZE}
          disabled={isEmpty}
          onPress={() => startSession({ setlistId, mode })}
          style={styles.start}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  perform: { flexGrow: 1 },
  start: { flexGrow: 6 },
});
