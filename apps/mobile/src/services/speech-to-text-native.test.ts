import { EventEmitter } from 'node:events';
import { beforeEach, expect, it, vi } from 'vitest';
import { nativeSpeechToText } from './speech-to-text-native';

const { platform, recognizer } = vi.hoisted(() => ({
  platform: {},
  recognizer: {},
}));

vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: recognizer,
}));

const events = new EventEmitter();
let listener;

function addListener(event, handler) {
  events.on(event, handler);
  return { remove: () => events.off(event, handler) };
}

beforeEach(() => {
  events.removeAllListeners();
  listener = { onPartial: vi.fn(), onHeard: vi.fn(), onFailure: vi.fn() };
  Object.assign(platform, { OS: 'android', Version: 33 });
  Object.assign(recognizer, {
    start: vi.fn(),
    abort: vi.fn(),
    supportsOnDeviceRecognition: () => true,
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    setAudioSessionActiveIOS: vi.fn(),
    addListener,
  });
});

const settle = () => new Promise((resolve) => setTimeout(resolve));
const emit = (event, details) => events.emit(event, details);
const result = (transcript, isFinal) =>
  emit('result', { isFinal, results: [{ transcript }] });

async function listen() {
  const stop = nativeSpeechToText.listen('de-DE', listener);
  await settle();
  return stop;
}

it('requires recognition on the device', async () => {
  await listen();

  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({
      lang: 'de-DE',
      requiresOnDeviceRecognition: true,
    }),
  );
});

it('never starts before Android 13', async () => {
  platform.Version = 32;
  await listen();

  expect(recognizer.start).not.toHaveBeenCalled();
  expect(listener.onFailure).toHaveBeenCalledWith('unavailable');
});

it('reports a refused microphone', async () => {
  recognizer.requestMicrophonePermissionsAsync = async () => ({
    granted: false,
  });
  await listen();

  expect(listener.onFailure).toHaveBeenCalledWith('denied');
});

it('reports a sentence once, though iOS can send it twice', async () => {
  await listen();
  result('ein Glas Wasser', true);
  result(' ein Glas Wasser', true);
  emit('end');

  expect(listener.onHeard.mock.calls).toEqual([['ein Glas Wasser']]);
});

it('never takes half a sentence for the whole', async () => {
  await listen();
  result('ein Glas Wasser', false);
  emit('end');

  expect(listener.onHeard.mock.calls).toEqual([['']]);
});

it.each([
  ['android', 'language-not-supported', 'needsModel'],
  ['android', 'service-not-allowed', 'denied'],
  ['ios', 'language-not-supported', 'unavailable'],
  ['ios', 'service-not-allowed', 'unavailable'],
  ['ios', 'audio-capture', 'interrupted'],
])('on %s reports %s as %s', async (os, error, failure) => {
  platform.OS = os;
  await listen();
  emit('error', { error });

  expect(listener.onFailure).toHaveBeenCalledWith(failure);
});

it('turns the microphone off when stopped', async () => {
  const stop = await listen();
  stop();

  expect(recognizer.abort).toHaveBeenCalledOnce();
});

it('lets another app’s music resume on iOS', async () => {
  platform.OS = 'ios';
  await listen();
  result('ein Glas Wasser', true);
  emit('end');

  expect(recognizer.setAudioSessionActiveIOS.mock.calls).toEqual([
    [false, { notifyOthersOnDeactivation: true }],
  ]);
});

it('does not start when stopped during the permission prompt', async () => {
  const stop = nativeSpeechToText.listen('de-DE', listener);
  stop();
  await settle();

  expect(recognizer.start).not.toHaveBeenCalled();
});
