import type { Dialogs } from '@/services/dialogs';

export class FakeDialogs implements Dialogs {
  /** The question on screen, if any. */
  open = null;
  private resolve;

  ask(question) {
    this.open = question;
    return new Promise((resolve) => (this.resolve = resolve));
  }

  press(label: string) {
    const buttons = [
      { answer: null, label: this.open.dismissLabel },
      ...this.open.choices,
    ];
    const button = buttons.find((candidate) => candidate.label === label);
    if (!button) throw new Error(`The dialog has no "${label}" button.`);

    this.open = null;
    this.resolve(button.answer);
  }
}
