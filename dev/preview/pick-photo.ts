/** Hands over a file as it is. A phone converts and shrinks it first. */
export async function pickPhoto() {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';

  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.[0];

  return file && new Uint8Array(await file.arrayBuffer());
}
