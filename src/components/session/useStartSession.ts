import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { useStackNavigation } from '../../navigation/routes';
import { type SessionRequest, useSessionStarter } from '../../queries/useSessionStarter';
import { useDialogs } from '../dialogs/useDialogs';

/**
 * Returns a function that starts a session and opens it. If another session is active, the user
 * chooses between resuming and abandoning it. 'replace' closes the calling screen.
 */
export function useStartSession(
  navigationMethod: 'push' | 'replace' = 'push',
): (request: SessionRequest) => Promise<void> {
  const t = useTranslate();
  const navigation = useStackNavigation();
  const { readActiveSession, startSession } = useSessionStarter();
  const { askQuestion } = useDialogs();
  const runAction = useAction();

  /** Resolves to the id of the session to open, or to null when the user cancels. */
  async function resolveSession(request: SessionRequest): Promise<string | null> {
    const activeSession = readActiveSession();
    if (!activeSession) {
      return startSession(request);
    }
    const answer = await askQuestion({
      title: t('activeSession.title'),
      message: t('activeSession.message', {
        name: activeSession.setlistName ?? t(`modes.${activeSession.mode}`),
        current: activeSession.currentIndex + 1,
        total: activeSession.songOrder.length,
      }),
      answers: [
        { value: 'abandon', label: t('activeSession.abandon'), variant: 'danger' },
        { value: 'resume', label: t('common.resume'), variant: 'filled' },
      ] as const,
    });
    if (answer === null) {
      return null;
    }
    return answer === 'resume' ? activeSession.id : startSession(request);
  }

  return request =>
    runAction(async () => {
      const sessionId = await resolveSession(request);
      if (sessionId !== null) {
        navigation[navigationMethod]('Play', { sessionId });
      }
    });
}
