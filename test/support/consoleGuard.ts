import { format } from 'node:util';

// Development-only warnings that react-native-draggable-flatlist causes.
const KNOWN_WARNING = /outdated JSX transform|InteractionManager|Dependencies should only be used/;

let messages: string[] = [];

function recordMessage(...values: unknown[]) {
  messages.push(format(...values));
}

Object.assign(console, { warn: recordMessage, error: recordMessage });

// A test fails if it logs any other warning or error.
afterEach(() => {
  const unexpectedMessages = messages.filter(message => !KNOWN_WARNING.test(message));
  messages = [];
  expect(unexpectedMessages).toEqual([]);
});
