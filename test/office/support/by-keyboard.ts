import type { Locator, Page } from '@playwright/test';
import { tabTo } from './office-test';

export async function press(control: Locator, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

/** Key by key, so that a line break presses Enter. */
export async function typeKeys(field: Locator, text: string) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}

/** Takes the place of what the field held. */
export async function typeInto(page: Page, label: string, text: string) {
  await press(page.getByRole('textbox', { name: label, exact: true }), 'ControlOrMeta+A');
  await page.keyboard.insertText(text);
}

export async function chooseFile(page: Page, name: string, contents: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page.getByRole('button', { name: 'Choose a file' }));

  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) };
  await (await chooser).setFiles(file);
}
