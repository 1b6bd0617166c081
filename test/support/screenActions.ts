import { act, fireEvent, screen } from '@testing-library/react-native';

// Longer than the tap lock, and shorter than a toast.
const SETTLE_DURATION_MS = 450;

beforeEach(() => {
  jest.useFakeTimers();
  // useAction logs the failures that these tests inject.
  jest.spyOn(console, 'info').mockImplementation(() => {});
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Effects run when `act` exits, so timers that they start need a second pass. */
export async function settleScreen() {
  await advanceTime(SETTLE_DURATION_MS);
  await advanceTime(SETTLE_DURATION_MS);
}

export function getControl(name: string | RegExp, role = 'button') {
  return screen.getByRole(role, { name });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(getControl(name, role));
  await settleScreen();
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(name);
  }
}

export async function pressScores(...scores: number[]) {
  await pressButtons(...scores.map(score => new RegExp(`^${score}, `)));
}

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
