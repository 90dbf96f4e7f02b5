import { Refusal } from '../refusal';

interface RoomLimits {
  totalBytes: number;
  /** For one parish, and for one account whatever its parishes. */
  shareBytes: number;
}

interface Sender {
  userId: string;
  parishId: string | null;
}

/** One upload's part of the room. */
export interface UploadSpace {
  /** Refuses as `busy` if so many more bytes would not fit now. It reserves nothing. */
  checkFits: (bytes: number) => void;
  /** The same check, for bytes that have arrived. They count until `release` or a refusal. */
  take: (bytes: number) => void;
  release: () => void;
}

export type UploadRoom = ReturnType<typeof createUploadRoom>;

/** Counts the bytes of the uploads that a process holds. */
export function createUploadRoom({ totalBytes, shareBytes }: RoomLimits) {
  const uploads = new Set<Sender & { bytes: number }>();

  function freeBytesFor({ userId, parishId }: Sender): number {
    let total = 0;
    let share = 0;

    for (const upload of uploads) {
      total += upload.bytes;
      if (upload.userId === userId || upload.parishId === parishId) share += upload.bytes;
    }
    return Math.min(totalBytes - total, shareBytes - share);
  }

  function open(sender: Sender): UploadSpace {
    const upload = { ...sender, bytes: 0 };

    function checkFits(bytes: number) {
      if (bytes <= freeBytesFor(sender)) return;

      // Its file takes a moment to delete, in which all the uploads beside it would be refused too.
      uploads.delete(upload);

      throw new Refusal('busy', 'The server is busy with other files. Try again in a moment.', {
        retryAfterSeconds: 10,
      });
    }

    function take(bytes: number) {
      checkFits(bytes);
      upload.bytes += bytes;
      uploads.add(upload);
    }

    return { checkFits, take, release: () => uploads.delete(upload) };
  }

  return { open };
}
