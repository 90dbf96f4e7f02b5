import type { Alert } from '@parish/phone/src/device/device';

export function alert<Value>({ title, message = '', buttons }: Alert<Value>) {
  return new Promise<Value | undefined>((resolve) => {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = title;
    dialog.style.cssText = 'font: 15px system-ui; white-space: pre-wrap; color-scheme: light dark';
    dialog.append(textElement('strong', title), textElement('p', message));

    for (const { label, value } of buttons) {
      const button = textElement('button', label);
      button.style.cssText = 'margin: 2px; padding: 12px';
      button.addEventListener('click', () => {
        resolve(value);
        dialog.close();
      });
      dialog.append(button);
    }

    dialog.addEventListener('close', () => {
      resolve(undefined);
      dialog.remove();
    });

    document.body.append(dialog);
    dialog.showModal();
  });
}

function textElement(tag: string, text: string) {
  const element = document.createElement(tag);
  element.textContent = text;
  return element;
}
