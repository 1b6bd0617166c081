import { toBase64 } from '@exodus/bytes/base64.js';
import uuid from 'react-native-uuid';

import type { FileDirectory, FileInfo } from '../files';
import type { ClickPattern } from './clicker';
import { type ClickSamples, loadClickSamples, type ReadSampleFile } from './clickSamples';
import { getTrackByteCount, renderTrack, TRACK_FORMAT_VERSION } from './clickTrack';
import { SAMPLE_RATE_HZ } from './wav';

const CACHE_BYTE_LIMIT = 50_000_000;

export interface TrackCache {
  /**
   * Resolves to the file name of the track for `pattern`, rendering it if it is not cached. May
   * evict any other track, so it must not be called while a player has one open.
   */
  prepareTrack(pattern: ClickPattern): Promise<string>;
}

interface TrackSource {
  samples: ClickSamples;
  /** Covers everything but the pattern that determines a track's content. */
  hash: string;
}

async function loadTrackSource(readSampleFile: ReadSampleFile): Promise<TrackSource> {
  const samples = await loadClickSamples(readSampleFile);
  const encodedSamples = Object.values(samples).map(sample => toBase64(sample));
  const hashInput = [TRACK_FORMAT_VERSION, SAMPLE_RATE_HZ, ...encodedSamples].join();
  // A version 5 UUID is derived from the SHA-1 of its input. Hermes has no crypto API.
  return { samples, hash: String(uuid.v5(hashInput, uuid.OID)) };
}

/** iOS parses the track's path as a URL, so the name has no character that needs escaping. */
function getTrackName(pattern: ClickPattern, sourceHash: string): string {
  const tempo = pattern.targetBpm === null ? pattern.bpm : `${pattern.bpm}-${pattern.targetBpm}`;
  const accentInitials = pattern.accents.map(accent => accent[0]).join('');
  const length = pattern.barCount === null ? 'loop' : `${pattern.barCount}bars`;
  return `${tempo}bpm_${accentInitials}_${length}_${sourceHash}.wav`;
}

/** Returns the oldest of `files`: those to delete so that a file of `newByteCount` bytes fits. */
function selectFilesToEvict(files: readonly FileInfo[], newByteCount: number): FileInfo[] {
  const oldestFirst = [...files].sort((left, right) => left.modifiedAtMs - right.modifiedAtMs);
  const evictedFiles: FileInfo[] = [];
  let totalByteCount = files.reduce((sum, file) => sum + file.byteCount, newByteCount);
  for (const file of oldestFirst) {
    if (totalByteCount < CACHE_BYTE_LIMIT) {
      break;
    }
    evictedFiles.push(file);
    totalByteCount -= file.byteCount;
  }
  return evictedFiles;
}

/** The cache owns `directory`: it may delete any file in it. */
export function createTrackCache(
  directory: FileDirectory,
  readSampleFile: ReadSampleFile,
): TrackCache {
  let source: TrackSource | undefined;
  return {
    async prepareTrack(pattern) {
      source ??= await loadTrackSource(readSampleFile);
      const name = getTrackName(pattern, source.hash);
      const byteCount = getTrackByteCount(pattern);
      // Listed on every call, because the system can purge the directory at any time.
      const files = await directory.listFiles();
      if (files.some(file => file.name === name && file.byteCount === byteCount)) {
        return name;
      }
      for (const file of selectFilesToEvict(files, byteCount)) {
        await directory.deleteFile(file.name);
      }
      await directory.writeFile(name, renderTrack(pattern, source.samples));
      return name;
    },
  };
}
