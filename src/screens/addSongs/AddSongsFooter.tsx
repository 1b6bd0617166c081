import type { ReactNode } from 'react';

import { PrimaryButton } from '../../components/controls/Button';
import { useSetToast } from '../../contexts/ToastContext';
import { useTranslate } from '../../contexts/TranslationContext';
import { useAction } from '../../hooks/useAction';
import { formatRunningTime } from '../../locales/formatDuration';
import type { RepertoireSong } from '../../model/repertoire';
import { getRunningTime } from '../../model/songLength';
import { useSongCommands } from '../../queries/useSongCommands';
import { Caption } from '../../theme/typography';

interface AddSongsFooterProps {
  setlistId: string;
  /** In the order of checking. */
  songs: readonly RepertoireSong[];
  onAdded(): void;
}

export function AddSongsFooter({ setlistId, songs, onAdded }: AddSongsFooterProps): ReactNode {
  const t = useTranslate();
  const { addRepertoireSongs } = useSongCommands();
  const setToast = useSetToast();
  const runAction = useAction();
  const count = songs.length;
  const duration = formatRunningTime(t, getRunningTime(songs));

  async function addSongs(): Promise<void> {
    const identities = songs.map(song => song.identity);
    await addRepertoireSongs(identities, setlistId);
    onAdded();
    setToast({ level: 'success', message: t('addSongs.added', { count }) });
  }

  return (
    <>
      {duration !== null && (
        <Caption align="center" maxFontScale={1.3} aria-live="polite">
          {t('addSongs.runningTime', { duration })}
        </Caption>
      )}
      <PrimaryButton
        label={count > 0 ? t('addSongs.confirm', { count }) : t('addSongs.noneChecked')}
        disabled={count === 0}
        onPress={() => runAction(addSongs)}
      />
    </>
  );
}
