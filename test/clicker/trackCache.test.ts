import { createMemoryDirectory } from '../../dev/standIns/memoryDirectory';
import { getTrackByteCount } from '../../src/services/clicker/clickTrack';
import { createTrackCache } from '../../src/services/clicker/trackCache';
import { createPattern, readSampleFile } from './clickerFixtures';

const ONE_BAR = createPattern({ barCount: 1 });

let directory;
let cache;

beforeEach(() => {
  directory = createMemoryDirectory();
  cache = createTrackCache(directory, readSampleFile);
});

afterEach(() => {
  jest.useRealTimers();
});

async function listFileNames() {
  return (await directory.listFiles()).map(file => file.name).sort();
}

test('writes a track only once', async () => {
  const writeFile = jest.spyOn(directory, 'writeFile');

  await cache.prepareTrack(ONE_BAR);
  await cache.prepareTrack(ONE_BAR);

  expect(writeFile).toHaveBeenCalledTimes(1);
});

test('reuses a track after a relaunch', async () => {
  await cache.prepareTrack(ONE_BAR);
  const writeFile = jest.spyOn(directory, 'writeFile');

  await createTrackCache(directory, readSampleFile).prepareTrack(ONE_BAR);

  expect(writeFile).not.toHaveBeenCalled();
});

test.each([
  { bpm: 121 },
  { beatsPerBar: 3 },
  { accentFirstBeat: false },
  { barCount: 2 },
  { targetBpm: 124 },
])('gives a pattern with %j its own track', async change => {
  const name = await cache.prepareTrack(ONE_BAR);

  expect(await cache.prepareTrack(createPattern({ barCount: 1, ...change }))).not.toBe(name);
});

test('gives 6/8 and 6/4 separate tracks', async () => {
  const name = await cache.prepareTrack(createPattern({ meter: '6/8', barCount: 1 }));

  expect(await cache.prepareTrack(createPattern({ meter: '6/4', barCount: 1 }))).not.toBe(name);
});

test.each(['plain', 'lightAccent', 'accent'])(
  'renames tracks when the %s sample changes',
  async changedKind => {
    const updatedCache = createTrackCache(directory, async kind => {
      const file = await readSampleFile(kind);
      return kind === changedKind ? file.fill(1, -1) : file;
    });

    expect(await updatedCache.prepareTrack(ONE_BAR)).not.toBe(await cache.prepareTrack(ONE_BAR));
  },
);

test('renders a track again after the system purges it', async () => {
  const name = await cache.prepareTrack(ONE_BAR);
  await directory.deleteFile(name);

  await cache.prepareTrack(ONE_BAR);

  expect(await listFileNames()).toEqual([name]);
});

test('replaces a truncated track', async () => {
  const name = await cache.prepareTrack(ONE_BAR);
  await directory.writeFile(name, ['AAAA']);

  await cache.prepareTrack(ONE_BAR);

  expect((await directory.readFile(name)).length).toBe(getTrackByteCount(ONE_BAR));
});

test('reads the samples again after a failed read', async () => {
  const readFailingOnce = jest.fn(readSampleFile).mockRejectedValueOnce(new Error('EIO'));
  cache = createTrackCache(directory, readFailingOnce);
  await expect(cache.prepareTrack(ONE_BAR)).rejects.toThrow('EIO');

  const name = await cache.prepareTrack(ONE_BAR);

  expect(await listFileNames()).toEqual([name]);
});

test('evicts only the oldest track when a fifth does not fit', async () => {
  jest.useFakeTimers();
  const { listFiles } = directory;
  directory.listFiles = async () => (await listFiles()).reverse();
  const names = [];

  for (const bpm of [100, 110, 120, 130, 140]) {
    names.push(await cache.prepareTrack(createPattern({ bpm })));
    jest.advanceTimersByTime(1000);
  }

  expect(await listFileNames()).toEqual(names.slice(1));
});

test('stays under 50 MB, also with the longest tracks', async () => {
  // Twelve beats per bar at a prime BPM need a loop of twelve minutes.
  for (const beatsPerBar of [4, 3, 12, 11, 5, 12]) {
    await cache.prepareTrack(createPattern({ bpm: 97, beatsPerBar }));

    const files = await directory.listFiles();
    expect(files.reduce((sum, file) => sum + file.byteCount, 0)).toBeLessThan(50_000_000);
  }
});
