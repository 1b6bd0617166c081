import { useStore } from '../../contexts/LibraryContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { createPlayOrder } from '../../model/playOrder';
import type { SessionMode } from '../../model/session';
import { useDialogs } from '../dialogs/useDialogs';

/**
 * Returns a function that starts a session and passes its id to `openSession`. If another session
 * is active, the user chooses between resuming and abandoning it.
 */
export function useStartSession(
  setlistId: string,
  openSession: (sessionId: string) => void,
): (mode: SessionMode) => Promise<void> {
  const t = useTranslate();
  const store = useStore();
  const { askQuestion } = useDialogs();
  const runAction = useAction();

  async function startSession(mode: SessionMode): Promise<void> {
    const songOrder = createPlayOrder(store.listSongItems(setlistId), mode, Math.random);
    openSession(await store.startSession(setlistId, mode, songOrder));
  }

  async function requestSession(mode: SessionMode): Promise<void> {
    const activeSession = store.getActiveSession();
    if (!activeSession) {
      return startSession(mode);
    }
    const answer = await askQuestion({
      title: t('activeSession.title'),
      message: t('activeSession.message', {
        name: store.getSetlist(activeSession.setlistId)?.name,
        current: activeSession.currentIndex + 1,
        total: activeSession.songOrder.length,
      }),
      answers: [
        { value: 'abandon', label: t('activeSession.abandon'), variant: 'danger' },
        { value: 'resume', label: t('common.resume'), variant: 'filled' },
      ] as const,
    });
    if (answer === 'abandon') {
      await startSession(mode);
    } else if (answer === 'resume') {
      openSession(activeSession.id);
    }
  }

  return mode => runAction(() => requestSession(mode));
}
