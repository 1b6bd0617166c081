import { useFormatters, useTranslate } from '../../contexts/TranslationContext';
import { joinLabels } from '../../locales/formatters';
import type { Backup } from '../../model/backup';
import { useDialogs } from '../dialogs/useDialogs';
import { Notice } from '../layout/Notice';

/** `lossWarning` is null when the restore overwrites nothing. */
type ConfirmRestore = (backup: Backup, lossWarning: string | null) => Promise<boolean>;

export function useRestoreConfirmation(): ConfirmRestore {
  const t = useTranslate();
  const { formatDateTime } = useFormatters();
  const { askQuestion } = useDialogs();

  return async ({ createdAt, library, invalidSettingKeys }, lossWarning) => {
    const names = joinLabels(...invalidSettingKeys.map(key => t(`settings.labels.${key}`)));
    const identities = new Set(library.songs.map(song => song.identity));
    const answer = await askQuestion({
      title: t('backup.confirmTitle'),
      message: t('backup.confirmMessage', {
        date: formatDateTime(createdAt),
        setlists: t('common.setlistCount', { count: library.setlists.length }),
        songs: t('common.songCount', { count: identities.size }),
        sessions: t('common.sessionCount', { count: library.sessions.length }),
      }),
      details: (
        <>
          {lossWarning !== null && <Notice level="warning" message={lossWarning} />}
          {names !== '' && (
            <Notice level="warning" message={t('backup.invalidSettings', { names })} />
          )}
        </>
      ),
      answers: [
        { value: true, label: t('backup.restore'), variant: lossWarning ? 'danger' : 'filled' },
      ],
    });
    return answer !== null;
  };
}
