import { meditations } from '@lovage/content/wellness';
import { beforeEach, describe, expect, it, vi } from 'vitest';

let audio;
let players;
let mode;
let isOnCall;

vi.mock('expo-audio', () => ({
  setAudioModeAsync: async (wanted) => (mode = wanted),
  createAudioPlayer(file) {
    const player = {
      file,
      playing: false,
      report: undefined,
      addListener: (_, listener) => (player.report = listener),
      play: vi.fn(() => {
        if (isOnCall) throw new Error('Session activation failed');
        player.playing = true;
      }),
      pause: () => (player.playing = false),
      seekTo: vi.fn().mockResolvedValue(undefined),
      setActiveForLockScreen: vi.fn(),
      clearLockScreenControls: vi.fn(),
      remove: vi.fn(),
      release: vi.fn(),
    };
    players.push(player);
    return player;
  },
}));

beforeEach(async () => {
  players = [];
  isOnCall = false;
  vi.resetModules();
  audio = (await import('./audio-native')).nativeAudio;
});

const settle = () => new Promise((resolve) => setTimeout(resolve));

function open(asset = 'breath.m4a') {
  const onFailure = vi.fn();
  const player = audio.openPlayer({
    asset,
    title: 'Breath',
    onChange: vi.fn(),
    onFailure,
  });
  return { player, native: players.at(-1), onFailure };
}

async function openAndPlay() {
  const opened = open();
  opened.player.play();
  await settle();
  opened.native.report({ playing: opened.native.playing });
  await settle();
  return opened;
}

describe('a chime', () => {
  it('mixes with the music of other apps', async () => {
    await audio.chime();

    expect(mode.interruptionMode).toBe('mixWithOthers');
  });

  it('leaves the mode of a playing meditation alone', async () => {
    await openAndPlay();
    await audio.chime();

    expect(mode.interruptionMode).toBe('doNotMix');
  });

  it('frees its player when it has rung', async () => {
    await audio.chime();
    players[0].report({ didJustFinish: true });

    expect(players[0].release).toHaveBeenCalledOnce();
  });

  it('frees an earlier one that never finished', async () => {
    await audio.chime();
    await audio.chime();

    expect(players[0].release).toHaveBeenCalledOnce();
  });

  it('frees its player when the phone refuses to ring', async () => {
    isOnCall = true;
    await audio.chime();

    expect(players[0].release).toHaveBeenCalledOnce();
  });
});

describe('a meditation', () => {
  it.each(meditations)('has $audioAsset in the bundle', ({ audioAsset }) => {
    expect(open(audioAsset).native.file).toContain(audioAsset);
  });

  it('plays in the background, alone, and with the ringer off', async () => {
    await openAndPlay();

    expect(mode).toEqual({
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
      playsInSilentMode: true,
    });
  });

  it('goes on the lock screen once, with its title', async () => {
    const { player, native } = await openAndPlay();
    player.pause();
    player.play();
    await settle();

    expect(native.setActiveForLockScreen).toHaveBeenCalledExactlyOnceWith(
      true,
      { title: 'Breath', artist: 'Lovage' },
    );
  });

  it('takes the mode back when the lock screen resumes it after a chime', async () => {
    const { native } = await openAndPlay();
    native.report({ playing: false });
    await audio.chime();
    native.report({ playing: true });
    await settle();

    expect(mode.interruptionMode).toBe('doNotMix');
  });

  it('waits at the start after its end', async () => {
    const { native } = await openAndPlay();
    native.report({ didJustFinish: true });

    expect(native.playing).toBe(false);
    expect(native.seekTo).toHaveBeenCalledWith(0, 0, 0);
  });

  it('is stopped and freed when closed', async () => {
    const { player, native } = await openAndPlay();
    player.close();

    expect(native.playing).toBe(false);
    expect(native.release).toHaveBeenCalledOnce();
  });

  it('never starts when closed right after Play', async () => {
    const { player, native } = open();
    player.play();
    player.close();
    await settle();

    expect(native.play).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be played', () => {
    const { native, onFailure } = open();
    native.report({ error: 'Source error' });

    expect(onFailure).toHaveBeenCalledOnce();
  });

  it('reports that the phone refused to play', async () => {
    isOnCall = true;
    const { onFailure } = await openAndPlay();

    expect(onFailure).toHaveBeenCalledOnce();
  });
});
