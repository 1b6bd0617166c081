import { createIncomingFileQueue, type IncomingFiles } from '../../src/services/incomingFiles';
import { readBrowserFile } from './browserFileExchange';

/** Dropping a file on the page stands in for opening it from another app. */
export function createBrowserIncomingFiles(): IncomingFiles {
  const queue = createIncomingFileQueue();
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    for (const file of event.dataTransfer?.files ?? []) {
      event.preventDefault();
      queue.enqueueFile(maxByteCount => readBrowserFile(file, maxByteCount));
    }
  });
  return queue;
}
