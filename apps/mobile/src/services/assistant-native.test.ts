import { beforeEach, expect, it, vi } from 'vitest';
import { createNativeAssistant } from './assistant-native';

let defaults;
let announceChange;

vi.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Settings: {
    get: (key) => defaults[key],
    set: (values) => Object.assign(defaults, values),
    watchKeys: (_, watcher) => (announceChange = watcher),
  },
}));

const water = { kind: 'logWater', at: 1000 };
const summary = { kind: 'daySummary', at: 2000 };

function startApp() {
  const reported = [];
  createNativeAssistant().onCommand((command) => reported.push(command));
  return reported;
}

beforeEach(() => {
  defaults = { assistantCommands: [water] };
});

it('reports the command that started the app', () => {
  expect(startApp()).toEqual([water]);
});

it('does not report it again at the next start', () => {
  startApp();

  expect(startApp()).toEqual([]);
});

it('reports a command once when the next is queued before the list is emptied', () => {
  const reported = startApp();
  defaults.assistantCommands = [water, summary];
  announceChange();

  expect(reported).toEqual([water, summary]);
});
