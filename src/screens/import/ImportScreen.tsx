import { type ReactNode, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '../../contexts/ServicesContext';
import { MAX_BACKUP_BYTES } from '../../model/backup';
import { useIncomingFile } from '../../navigation/IncomingFileProvider';
import { FileChooser } from './FileChooser';
import { ImportPreview } from './ImportPreview';
import { useFileOpener } from './useFileOpener';

export function ImportScreen(): ReactNode {
  const { fileExchange } = useServices();
  const { isWaiting, takeFile } = useIncomingFile();
  const { openedFile, refusal, isBusy, openFile } = useFileOpener();
  const openIncomingFile = useLatestCallback(() => openFile(takeFile));
  // An open preview may hold the user's choices, so it is replaced only on request.
  const opensIncomingFile = isWaiting && !openedFile && !isBusy;

  useEffect(() => {
    if (opensIncomingFile) {
      openIncomingFile();
    }
  }, [opensIncomingFile, openIncomingFile]);

  function chooseFile(): void {
    // A backup can be larger than a spreadsheet, whose own limit applies when it is read.
    openFile(() => fileExchange.pickFile('spreadsheet', MAX_BACKUP_BYTES));
  }

  return openedFile ? (
    <ImportPreview
      key={openedFile.id}
      file={openedFile.file}
      otherFile={{ isWaiting, isBusy, onOpen: isWaiting ? openIncomingFile : chooseFile }}
    />
  ) : (
    <FileChooser refusal={refusal} isBusy={isBusy} onChooseFile={chooseFile} />
  );
}
