import { fakePedalKeys } from './nativeFakes/pedalKeys';

import { createPedals, PEDAL_DEBOUNCE_MS } from '../../src/services/pedals';
import { capturePhoneKeys } from '../../src/services/phone/capturePhoneKeys';

const { pressKey } = fakePedalKeys;

let pedals;
let commands;
let unsubscribe;

function subscribeToPedals() {
  unsubscribe = pedals.subscribe(command => commands.push(command));
}

beforeEach(() => {
  pedals = createPedals(capturePhoneKeys);
  commands = [];
  subscribeToPedals();
});

test.each([
  ['ArrowRight', 'forward'],
  ['ArrowDown', 'forward'],
  ['PageDown', 'forward'],
  ['ArrowLeft', 'back'],
  ['ArrowUp', 'back'],
  ['PageUp', 'back'],
  [' ', 'toggleMetronome'],
  ['Enter', 'toggleMetronome'],
])('the key %p gives %s', (key, expectedCommand) => {
  pressKey(key);

  expect(commands).toEqual([expectedCommand]);
});

test('a held key gives one command', () => {
  pressKey('PageDown', 0);
  pressKey('PageDown', 500, true);
  pressKey('PageDown', 550, true);

  expect(commands).toEqual(['forward']);
});

test('a pedal that bounces or repeats by itself gives one command', () => {
  [0, 20, 200, 400, 600].forEach(timeMs => pressKey('PageDown', timeMs));

  expect(commands).toEqual(['forward']);
});

test('presses that are PEDAL_DEBOUNCE_MS apart both count', () => {
  pressKey('PageDown', 0);
  pressKey('PageDown', PEDAL_DEBOUNCE_MS);

  expect(commands).toEqual(['forward', 'forward']);
});

test('one key does not debounce another', () => {
  pressKey('PageDown', 0);
  pressKey('Enter', 100);

  expect(commands).toEqual(['forward', 'toggleMetronome']);
});

test('a bounce is ignored across a new subscription', () => {
  pressKey('PageDown', 0);
  unsubscribe();
  subscribeToPedals();
  pressKey('PageDown', 20);

  expect(commands).toEqual(['forward']);
});

test('keys are captured until the last subscriber leaves', () => {
  const unsubscribeSecond = pedals.subscribe(() => {});

  unsubscribe();
  expect(fakePedalKeys.isCaptureEnabled).toBe(true);

  unsubscribeSecond();
  expect(fakePedalKeys.isCaptureEnabled).toBe(false);
});
