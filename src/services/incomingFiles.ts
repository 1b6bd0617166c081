import type { NamedFile } from './files';

export interface IncomingFileListener {
  /** `file.name` is empty when the sending app provides none, which is common on Android. */
  onFile(file: NamedFile): void;
  /** `error` is a FileTooLargeError when the file's size exceeds `maxByteCount`. */
  onError(error: unknown): void;
}

/** Files that another app opens in Setmark, at launch or while it runs. */
export interface IncomingFiles {
  /**
   * Delivers each file once, in order, until the returned function is called. Files that arrive
   * without a subscriber stay queued. A new subscription replaces the previous one.
   */
  subscribe(maxByteCount: number, listener: IncomingFileListener): () => void;
}

type ReadIncomingFile = (maxByteCount: number) => Promise<NamedFile>;

export interface IncomingFileQueue extends IncomingFiles {
  /** `readFile` is called once, when there is a subscriber. */
  enqueueFile(readFile: ReadIncomingFile): void;
}

interface QueueEntry {
  readFile: ReadIncomingFile;
  read?: Promise<NamedFile>;
}

export function createIncomingFileQueue(): IncomingFileQueue {
  const entries: QueueEntry[] = [];
  let subscriber: { maxByteCount: number; listener: IncomingFileListener } | null = null;

  async function deliverNextFile(): Promise<void> {
    const entry = entries[0];
    if (!entry || !subscriber) {
      return;
    }
    entry.read ??= entry.readFile(subscriber.maxByteCount);
    const [result] = await Promise.allSettled([entry.read]);
    // During the read, the subscriber may have left or another call may have delivered the entry.
    if (!subscriber || entries[0] !== entry) {
      return;
    }
    entries.shift();
    if (result.status === 'fulfilled') {
      subscriber.listener.onFile(result.value);
    } else {
      subscriber.listener.onError(result.reason);
    }
    await deliverNextFile();
  }

  return {
    enqueueFile(readFile) {
      entries.push({ readFile });
      deliverNextFile();
    },
    subscribe(maxByteCount, listener) {
      const newSubscriber = { maxByteCount, listener };
      subscriber = newSubscriber;
      deliverNextFile();
      return () => {
        if (subscriber === newSubscriber) {
          subscriber = null;
        }
      };
    },
  };
}
