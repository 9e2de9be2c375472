import { meditations } from '@lovage/content/wellness';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createI18n } from '@/i18n/create-i18n';
import { launch, returnAfter } from '../support/launch';
import { control, tap } from '../support/user';

const breath = '/meditations/breath';

const slider = () =>
  screen.getByTestId('slider', { includeHiddenElements: true });

async function listenFor(seconds) {
  const phone = await launch(breath);
  await tap('Play');
  act(() => phone.audio.player.runFor(seconds));
  return phone;
}

it('plays the meditation chosen from the list', async () => {
  const { audio } = await launch('/meditations');
  await tap(/^Riding out a craving, 5 min/);
  await tap('Play');

  expect(audio.player).toMatchObject({
    isPlaying: true,
    options: { asset: 'craving.m4a', title: 'Riding out a craving' },
  });
});

it('plays nothing when a link opens it', async () => {
  const { audio } = await launch(breath);

  expect(audio.player).toBeUndefined();
});

it('says so when a link names no meditation', async () => {
  await launch('/meditations/unknown');

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

it('shows the time left', async () => {
  await listenFor(36.5);

  expect(screen.getByText('2:24 left')).toBeOnTheScreen();
});

it('captions the line being spoken', async () => {
  await listenFor(36);

  expect(screen.getByText(/^Breathe in through your nose/)).toBeOnTheScreen();
});

it('captions in the app’s language', async () => {
  const [welcome] = meditations[0].captions;
  const text = jest.replaceProperty(welcome, 'text', {
    en: 'Welcome.',
    de: 'Willkommen.',
  });
  await launch(breath, { settings: { lang: 'de' } });
  fireEvent(slider(), 'slidingComplete', welcome.atSec);

  expect(screen.getByText('Willkommen.')).toBeOnTheScreen();
  text.restore();
});

it('keeps the screen awake for someone who follows the captions', async () => {
  const { device } = await launch(breath, { settings: { lang: 'de' } });
  await tap(createI18n('de').t('meditations.play'));

  expect(device.isKeptAwake).toBe(true);
});

it('lets the screen sleep for someone who follows the voice', async () => {
  const { device } = await listenFor(10);

  expect(device.isKeptAwake).toBe(false);
});

it('pauses', async () => {
  const { audio } = await listenFor(10);
  await tap('Pause');

  expect(audio.player.isPlaying).toBe(false);
});

it('offers Play again when a call has paused it', async () => {
  const { audio } = await listenFor(10);
  act(() => audio.player.pause());

  expect(control('Play')).toBeOnTheScreen();
});

it('has played on after two minutes in the background', async () => {
  const phone = await listenFor(10);
  act(() => phone.audio.player.runFor(120));
  await returnAfter(phone, 120);

  expect(screen.getByText('0:50 left')).toBeOnTheScreen();
  expect(phone.audio.player.isPlaying).toBe(true);
});

it.each([
  ['Forward 15 seconds', 60, 75],
  ['Back 15 seconds', 60, 45],
  ['Back 15 seconds', 5, 0],
])('“%s” goes from %i s to %i s', async (button, from, to) => {
  const { audio } = await listenFor(from);
  await tap(button);

  expect(audio.player.positionSec).toBe(to);
});

it('shows the time under the thumb while it is dragged, without seeking', async () => {
  const { audio } = await listenFor(10);
  fireEvent(slider(), 'slidingStart', 10);
  fireEvent(slider(), 'valueChange', 120);

  expect(screen.getByText('1:00 left')).toBeOnTheScreen();
  expect(audio.player.positionSec).toBe(10);
});

it('starts from where the slider was let go', async () => {
  const { audio } = await launch(breath);
  fireEvent(slider(), 'slidingComplete', 120);
  await tap('Play');

  expect(audio.player.positionSec).toBe(120);
});

it('lets a screen reader move the slider, and tells it the time', async () => {
  await listenFor(60);
  const position = screen.getByLabelText('Playback position');
  fireEvent(position, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(position).toHaveAccessibilityValue({ text: '1:15 of 3:00' });
});

it('says when the audio fails, and tries again from the same place', async () => {
  const { audio } = await listenFor(60);
  act(() => audio.player.fail());
  await tap(/^The audio couldn’t play.*Try again$/);

  expect(audio.player).toMatchObject({
    isPlaying: true,
    isClosed: false,
    positionSec: 60,
  });
});

it('frees the player on leaving', async () => {
  const { audio } = await listenFor(10);
  await tap('Back');

  expect(audio.player.isClosed).toBe(true);
});

describe.each(['/meditations', breath])('%s', (path) => {
  it('says that the voice is synthetic and English', async () => {
    await launch(path);

    expect(screen.getByText(/synthetic voice in English/)).toBeOnTheScreen();
  });

  it('has the not-medical-advice line', async () => {
    await launch(path);

    expect(control(/not medical advice/)).toBeOnTheScreen();
  });
});
