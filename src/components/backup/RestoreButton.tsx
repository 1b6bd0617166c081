import type { ReactNode } from 'react';

import { useTranslate } from '../../contexts/TranslationContext';
import { Button } from '../controls/Button';
import type { Restore } from './useRestore';

export function RestoreButton({ restore }: { restore: Restore }): ReactNode {
  const t = useTranslate();
  return (
    <Button
      icon="backup-restore"
      label={t('backup.restore')}
      isBusy={restore.isBusy}
      onPress={restore.restoreFromFile}
    />
  );
}
