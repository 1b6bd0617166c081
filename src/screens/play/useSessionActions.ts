import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import type { Score } from '../../model/score';
import { useStackNavigation } from '../../navigation/routes';
import type { PlaySession } from '../../services/playSession/playSession';
import { usePlayDialogs } from './dialogs/usePlayDialogs';

/** The object keeps its identity between songs: each action reads the session's current state. */
export interface SessionActions {
  scoreSong(score: Score): void;
  showNextSong(): void;
  showPreviousSong(): void;
  showRunningOrder(): void;
  showFullText(): void;
  editSong(): void;
  requestExit(): void;
}

export function useSessionActions(
  session: PlaySession,
  stopMetronome: () => void,
  onDialogOpenChange: (isOpen: boolean) => void,
): SessionActions {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const setToast = useSetToast();
  const dialogs = usePlayDialogs(onDialogOpenChange);
  const runAction = useAction();

  function showSummary(): void {
    navigation.replace('SessionSummary', { sessionId: session.id });
  }

  async function resolveIncompleteSongs(count: number): Promise<void> {
    stopMetronome();
    const answer = await dialogs.askAboutIncompleteSongs(count);
    if (answer === 'play') {
      await session.playIncompleteSongs();
    } else if (answer === 'finish') {
      await session.finishSession();
      showSummary();
    }
  }

  async function completeSong(score: Score | null): Promise<void> {
    const result = await session.completeSong(score);
    if (result.kind === 'finished') {
      showSummary();
    } else if (result.kind === 'incomplete') {
      await resolveIncompleteSongs(result.incompleteCount);
    }
  }

  async function addRequest(): Promise<void> {
    const identity = await dialogs.askForRequest();
    if (identity === null) {
      return;
    }
    const { id: currentId, title } = session.getState().song;
    const songId = session.findRequestSongId(identity);
    const messageKey = songId === currentId ? 'play.requestIsCurrent' : 'play.requestAdded';
    // Before the write, so that the error of a failed write replaces it.
    setToast({ level: 'success', message: t(messageKey, { title }) });
    await session.requestSong(songId);
  }

  async function showRunningOrder(): Promise<void> {
    const choice = await dialogs.showRunningOrder(session.getState());
    if (choice !== null) {
      await (choice === 'request' ? addRequest() : session.jumpToSong(choice));
    }
  }

  async function editSong(): Promise<void> {
    const { id: songId, setlistId } = session.getState().song;
    navigation.push('SongEditor', { setlistId, songId });
  }

  async function requestExit(): Promise<void> {
    const answer = await dialogs.confirmExit(session.getState());
    if (answer === 'pause') {
      await session.pauseSession();
      navigation.goBack();
    } else if (answer === 'exit') {
      const { hasSummary } = await session.abandonSession();
      if (hasSummary) {
        showSummary();
      } else {
        navigation.goBack();
      }
    }
  }

  return {
    scoreSong: score => runAction(() => completeSong(score)),
    showNextSong: () => runAction(() => completeSong(null)),
    showPreviousSong: () =>
      session.getState().order.currentIndex > 0 && runAction(session.stepBack),
    showRunningOrder: () => runAction(showRunningOrder),
    showFullText: () => runAction(() => dialogs.showFullText(session.getState())),
    editSong: () => runAction(editSong),
    requestExit: () => runAction(requestExit),
  };
}
