import { fromBase64 } from '@exodus/bytes/base64.js';

import accentDataUrl from '../../assets/sounds/click_accent.wav?inline';
import lightAccentDataUrl from '../../assets/sounds/click_light_accent.wav?inline';
import plainDataUrl from '../../assets/sounds/click_plain.wav?inline';
import { waitForPaint } from '../../src/hooks/waitForPaint';
import type { BeatAccent } from '../../src/model/meter';
import type { AudioPlayer } from '../../src/services/clicker/audioPlayer';
import type { Clicker } from '../../src/services/clicker/clicker';
import { createClicker } from '../../src/services/clicker/createClicker';
import { SAMPLE_RATE_HZ } from '../../src/services/clicker/wav';
import type { FileDirectory } from '../../src/services/files';
import { createMemoryDirectory } from './memoryDirectory';

const SAMPLE_DATA_URLS: Record<BeatAccent, string> = {
  plain: plainDataUrl,
  lightAccent: lightAccentDataUrl,
  accent: accentDataUrl,
};

async function readSampleFile(accent: BeatAccent): Promise<Uint8Array> {
  const [, base64 = ''] = SAMPLE_DATA_URLS[accent].split(',');
  return fromBase64(base64);
}

// The source node holds the only reference to the decoded track, so that `release` frees it.
function createWebAudioPlayer(source: AudioBufferSourceNode, durationSeconds: number): AudioPlayer {
  const { context } = source;
  const gainNode = new GainNode(context);
  let startedAtSeconds: number | null = null;

  return {
    play({ volume, loopStartMs }) {
      return new Promise(resolve => {
        gainNode.gain.value = volume;
        source.loop = loopStartMs !== null;
        source.loopStart = (loopStartMs ?? 0) / 1000;
        source.loopEnd = durationSeconds;
        source.onended = () => resolve();
        source.connect(gainNode).connect(context.destination);
        source.start();
        startedAtSeconds = context.currentTime;
      });
    },

    setVolume(volume) {
      gainNode.gain.value = volume;
    },

    async getStatus() {
      if (startedAtSeconds === null) {
        return { positionMs: 0, isPlaying: false };
      }
      const elapsedSeconds = context.currentTime - startedAtSeconds;
      const { loopStart } = source;
      const positionSeconds =
        elapsedSeconds < durationSeconds
          ? elapsedSeconds
          : loopStart + ((elapsedSeconds - loopStart) % (durationSeconds - loopStart));
      return {
        positionMs: positionSeconds * 1000,
        isPlaying: context.state === 'running' && (source.loop || elapsedSeconds < durationSeconds),
      };
    },

    release() {
      if (startedAtSeconds !== null) {
        source.stop();
      }
      source.buffer = null;
      source.onended = null;
      source.disconnect();
      gainNode.disconnect();
    },
  };
}

/** The app's own Clicker, with its tracks kept in memory and played through Web Audio. */
export function createBrowserClicker(): Clicker {
  const memoryDirectory = createMemoryDirectory();
  const trackDirectory: FileDirectory = {
    ...memoryDirectory,
    // A phone's file calls run on another thread, so the tap is painted before they resolve.
    listFiles: () => waitForPaint().then(memoryDirectory.listFiles),
  };
  let context: AudioContext | undefined;

  async function loadPlayer(trackName: string): Promise<AudioPlayer> {
    // Created on first use: browsers allow audio output only after a user gesture.
    context ??= new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    await context.resume();
    const wavFile = await trackDirectory.readFile(trackName);
    // decodeAudioData detaches its argument, so it receives a copy.
    const buffer = await context.decodeAudioData(wavFile.slice().buffer);
    const source = context.createBufferSource();
    source.buffer = buffer;
    return createWebAudioPlayer(source, buffer.duration);
  }

  return createClicker({ trackDirectory, readSampleFile, loadPlayer });
}
