import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { wait } from './launch';

const tappable = /^(button|checkbox|radio|link|tab|switch)$/;

/** A control, by what a screen reader calls it. */
export function control(name) {
  return screen.getByRole(tappable, { name });
}

export async function tap(name, times = 1) {
  for (let count = 0; count < times; count++) {
    fireEvent.press(control(name));
    await wait(0);
  }
}

export async function open(address) {
  await act(async () => router.push(address));
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait(0);
}

/** Opens a date or time field and picks a local moment such as '2027-01-05T08:30'. */
export async function pick(field, moment) {
  await tap(field);
  const picker = screen.getByTestId('picker');
  fireEvent(picker, 'pick', new Date(moment));
  fireEvent(picker, 'close');
  await wait(0);
}

/** Presses a button of the open dialog. */
export async function answer(phone, label) {
  await act(async () => phone.dialogs.press(label));
  await wait(0);
}
