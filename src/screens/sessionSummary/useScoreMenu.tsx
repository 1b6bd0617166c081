import { useDialogs } from '../../components/dialogs/useDialogs';
import { ScoreDot } from '../../components/song/ScoreDot';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { SCORES_DESCENDING } from '../../model/score';
import type { CompletedEntry } from '../../model/session';
import { useScoreCorrection } from '../../queries/useSessionSummary';

interface ScoreMenu {
  canChangeScore(entry: CompletedEntry): boolean;
  /** Asks for the entry's new score and saves it. */
  openScoreMenu(entry: CompletedEntry): Promise<void>;
}

export function useScoreMenu(sessionId: string): ScoreMenu {
  const t = useTranslate();
  const { showMenu } = useDialogs();
  const { deletedSongIds, correctScore } = useScoreCorrection(sessionId);
  const runAction = useAction();

  async function changeScore(entry: CompletedEntry): Promise<void> {
    const score = await showMenu({
      title: entry.title,
      items: SCORES_DESCENDING.map(value => ({
        value,
        label: t(`scores.names.${value}`),
        leading: <ScoreDot score={value} />,
        isCurrent: value === entry.score,
      })),
    });
    if (score !== null && score !== entry.score) {
      await correctScore(entry.songId, score);
    }
  }

  return {
    canChangeScore: entry => !deletedSongIds.includes(entry.songId),
    openScoreMenu: entry => runAction(() => changeScore(entry)),
  };
}
