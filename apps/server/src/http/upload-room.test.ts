import { expect, test } from 'vitest';
import { createUploadRoom } from './upload-room';

const ann = { userId: 'ann', parishId: 'st-odo' };
const bo = { userId: 'bo', parishId: 'st-leo' };
const cy = { userId: 'cy', parishId: 'st-ita' };

/** Ann has used up her share, which is half of the room. */
function halfFullRoom() {
  const room = createUploadRoom({ totalBytes: 200, shareBytes: 100 });
  const annsUpload = room.open(ann);
  annsUpload.take(100);

  return { room, annsUpload };
}

test('a parish’s staff have one share between them', () => {
  const { room } = halfFullRoom();

  expect(() => room.open({ ...bo, parishId: ann.parishId }).take(1)).toThrow('busy');
});

test('an account has one share for all its parishes', () => {
  const { room } = halfFullRoom();

  expect(() => room.open({ ...ann, parishId: bo.parishId }).take(1)).toThrow('busy');
});

test('a parish that has used its share leaves room for another', () => {
  const { room } = halfFullRoom();

  expect(() => room.open(bo).take(100)).not.toThrow();
});

test('a full room takes no more', () => {
  const { room } = halfFullRoom();
  room.open(bo).take(100);

  expect(() => room.open(cy).take(1)).toThrow('busy');
});

test('a released upload no longer counts', () => {
  const { room, annsUpload } = halfFullRoom();

  annsUpload.release();

  expect(() => room.open(ann).take(100)).not.toThrow();
});

test('a refused upload leaves its room to the others at once', () => {
  const { room, annsUpload } = halfFullRoom();

  expect(() => annsUpload.take(1)).toThrow('busy');

  expect(() => room.open(ann).take(100)).not.toThrow();
});
