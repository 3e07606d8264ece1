import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// In development React records a stack with each element, and jest would make each 100 frames deep.
Error.stackTraceLimit = 12;

// Replies from the real server arrive when they like, outside any `act`.
const isAboutAct = (message) => /not wrapped in act|not configured to support act/.test(message);

let complaints;

beforeEach(() => {
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      if (!isAboutAct(String(args[0]))) complaints.push(require('node:util').format(...args));
    });
  }
});

// Any warning fails the test. One that expects some mocks `console.error` itself.
afterEach(() => expect(complaints).toEqual([]));
