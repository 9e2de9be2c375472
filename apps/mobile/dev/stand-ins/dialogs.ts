import type { Dialogs } from '@/services/dialogs';

export const dialogs: Dialogs = {
  ask: ({ title, message, choices, dismissLabel }) =>
    new Promise((resolve) => {
      const dialog = element(
        'dialog',
        '',
        'margin: auto; width: 280px; padding: 16px; border-radius: 14px',
      );
      dialog.append(
        element('h2', title, 'font-weight: 600'),
        element('p', message, 'margin: 8px 0'),
      );

      for (const { answer, label } of [
        { answer: null, label: dismissLabel },
        ...choices,
      ]) {
        const button = element(
          'button',
          label,
          'display: block; width: 100%; padding: 10px; color: LinkText',
        );
        button.onclick = () => {
          dialog.remove();
          resolve(answer);
        };
        dialog.append(button);
      }

      dialog.onclose = () => resolve(null);
      document.body.append(dialog);
      dialog.showModal();
    }),
};

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  textContent: string,
  style: string,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), { textContent, style });
}
