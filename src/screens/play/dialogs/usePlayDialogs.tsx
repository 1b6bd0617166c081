import { useShowDialog } from '../../../components/dialogs/DialogProvider';
import { useDialogs } from '../../../components/dialogs/useDialogs';
import { useTranslate } from '../../../contexts/TranslationContext';
import type { PlayState } from '../../../model/playState';
import { FullTextDialog } from './FullTextDialog';
import { RequestDialog } from './RequestDialog';
import { type RunningOrderChoice, RunningOrderDialog } from './RunningOrderDialog';

/** Each resolves to null when the user cancels. */
interface PlayDialogs {
  showRunningOrder(state: PlayState): Promise<RunningOrderChoice | null>;
  /** Resolves to the identity of the requested song. */
  askForRequest(): Promise<string | null>;
  showFullText(state: PlayState): Promise<null>;
  askAboutIncompleteSongs(count: number): Promise<'finish' | 'play' | null>;
  confirmExit(state: PlayState): Promise<'pause' | 'exit' | null>;
}

export function usePlayDialogs(onOpenChange: (isOpen: boolean) => void): PlayDialogs {
  const t = useTranslate();
  const showDialog = useShowDialog();
  const { askQuestion } = useDialogs();

  async function trackDialog<Value>(dialogResult: Promise<Value>): Promise<Value> {
    onOpenChange(true);
    const value = await dialogResult;
    onOpenChange(false);
    return value;
  }

  return {
    showRunningOrder: state =>
      trackDialog(
        showDialog<RunningOrderChoice>(close => (
          <RunningOrderDialog state={state} onClose={close} />
        )),
      ),
    askForRequest: () =>
      trackDialog(showDialog<string>(close => <RequestDialog onClose={close} />)),
    showFullText: ({ song }) =>
      trackDialog(
        showDialog<null>(close => <FullTextDialog song={song} onClose={() => close(null)} />),
      ),
    askAboutIncompleteSongs: count =>
      trackDialog(
        askQuestion({
          title: t('play.incompleteTitle', { count }),
          message: t('play.incompleteMessage', { count }),
          answers: [
            { value: 'finish', label: t('play.finish'), variant: 'accent' },
            { value: 'play', label: t('play.playIncomplete', { count }), variant: 'filled' },
          ] as const,
        }),
      ),
    confirmExit: ({ mode }) =>
      trackDialog(
        askQuestion({
          title: t('play.exitTitle'),
          message: mode === 'perform' ? t('perform.exitMessage') : t('play.exitMessage'),
          answers: [
            { value: 'pause', label: t('play.pause'), variant: 'filled' },
            { value: 'exit', label: t('play.exit'), variant: 'danger' },
          ] as const,
        }),
      ),
  };
}
