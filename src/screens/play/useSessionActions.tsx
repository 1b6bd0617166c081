import { useShowDialog } from '../../components/dialogs/DialogProvider';
import { useDialogs } from '../../components/dialogs/useDialogs';
import { useStore } from '../../contexts/LibraryContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import type { Score } from '../../model/score';
import { useStackNavigation } from '../../navigation/routes';
import { RunningOrderDialog } from './RunningOrderDialog';

export interface SessionActions {
  /** A null `score` is the Next button. */
  completeSong(score: Score | null): void;
  showPreviousSong(): void;
  showRunningOrder(): void;
  requestExit(): void;
}

export function useSessionActions(sessionId: string, songId: string): SessionActions {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const store = useStore();
  const showDialog = useShowDialog();
  const { askQuestion } = useDialogs();
  const runAction = useAction();

  function showSummary(): void {
    navigation.replace('SessionSummary', { sessionId });
  }

  async function resolveIncompleteSongs(count: number): Promise<void> {
    const answer = await askQuestion({
      title: t('play.incompleteTitle', { count }),
      message: t('play.incompleteMessage', { count }),
      answers: [
        { value: 'finish', label: t('play.finish'), variant: 'accent' },
        { value: 'play', label: t('play.playIncomplete', { count }), variant: 'filled' },
      ] as const,
    });
    if (answer === 'play') {
      await store.playIncompleteSongs(sessionId);
    } else if (answer === 'finish') {
      await store.finishSession(sessionId);
      showSummary();
    }
  }

  async function completeSong(score: Score | null): Promise<void> {
    // A revealed hint is already recorded, and a false hintShown does not clear it.
    const result = await store.recordScore(sessionId, songId, score, false);
    if (result.kind === 'finished') {
      showSummary();
    } else if (result.kind === 'incomplete') {
      await resolveIncompleteSongs(result.incompleteCount);
    }
  }

  async function showRunningOrder(): Promise<void> {
    const index = await showDialog<number>(close => (
      <RunningOrderDialog session={store.getSession(sessionId)!} onClose={close} />
    ));
    if (index !== null) {
      await store.setCurrentIndex(sessionId, index);
    }
  }

  async function requestExit(): Promise<void> {
    const answer = await askQuestion({
      title: t('play.exitTitle'),
      message: t('play.exitMessage'),
      answers: [
        { value: 'pause', label: t('play.pause'), variant: 'accent' },
        { value: 'exit', label: t('play.exit'), variant: 'danger' },
      ] as const,
    });
    if (answer === 'exit') {
      await store.abandonSession(sessionId);
    }
    if (answer !== null) {
      navigation.goBack();
    }
  }

  return {
    completeSong: score => runAction(() => completeSong(score)),
    showPreviousSong: () => runAction(() => store.stepBack(sessionId)),
    showRunningOrder: () => runAction(showRunningOrder),
    requestExit: () => runAction(requestExit),
  };
}
