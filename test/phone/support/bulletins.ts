import { act, screen } from '@testing-library/react-native';
import { openApp } from './open-app';
import { signedInPhone } from './phone';
import { given } from './server';

export const paragraphs = (...texts: string[]) =>
  texts.map((text) => ({ type: 'paragraph', text }));

export const editorPath = ({ parishId, id }) => `/staff/${parishId}/bulletins/${id}`;

/** Opens an edition in the editor, on the phone of a new member of its parish's staff. */
export async function openEditor(bulletin, settings = {}) {
  const staff = await given.staff({ id: bulletin.parishId });
  const device = await signedInPhone(staff, settings);
  await openApp({ device, at: editorPath(bulletin) });
  await screen.findByLabelText('Title');

  return { device, onServer: () => staff.api.getBulletin(bulletin.id) };
}

/** The address from which the picture with this description loads. */
export async function addressOfPicture(description: string) {
  const labelled = await screen.findByLabelText(description);
  const [image] = labelled.queryAll(({ props }) => props.source !== undefined, {
    includeSelf: true,
  });

  return image.props.source[0].uri;
}

export async function pullToRefresh() {
  const controls = screen.container.queryAll(({ props }) => props.refreshControl !== undefined);

  await act(() => controls.at(-1).props.refreshControl.props.onRefresh());
}
