import { access, constants, mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { SettingsError, type Settings } from '../settings';

export interface ImageStore {
  put: (key: string, bytes: Uint8Array, options: { contentType: string }) => Promise<void>;
  getBytes: (key: string) => Promise<Uint8Array>;
  exists: (key: string) => Promise<boolean>;
  /** The names of a folder's files. A folder that does not exist has none. */
  list: (folder: string) => Promise<string[]>;
  deleteFolder: (folder: string) => Promise<void>;
}

export async function createImageStore(settings: Settings): Promise<ImageStore> {
  const driver = settings.IMAGE_STORE.startsWith('s3://')
    ? await bucketDriver(settings)
    : await folderDriver(resolve(settings.IMAGE_STORE));
  const disk = new Disk(driver);

  return {
    put: (key, bytes, options) => disk.put(key, bytes, options),
    // For an empty file, as a power cut can leave, flydrive's getBytes gives 64 kB of our memory.
    getBytes: async (key) => buffer(await disk.getStream(key)),
    exists: (key) => disk.exists(key),
    list: (folder) => listFiles(disk, folder),
    deleteFolder: (folder) => deleteFolder(disk, folder),
  };
}

async function listFiles(disk: Disk, folder: string): Promise<string[]> {
  const names: string[] = [];
  let paginationToken: string | undefined;

  do {
    const page = await disk.listAll(folder, { paginationToken });
    for (const object of page.objects) {
      if (object.isFile) names.push(object.name);
    }
    paginationToken = page.paginationToken;
  } while (paginationToken);

  return names;
}

async function deleteFolder(disk: Disk, folder: string): Promise<void> {
  // In a bucket, deleteAll says nothing of a file that it was not allowed to delete.
  for (const name of await listFiles(disk, folder)) await disk.delete(`${folder}/${name}`);

  // On a disk, the empty folder is left.
  await disk.deleteAll(folder);
}

async function folderDriver(folder: string) {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch (cause) {
    throw new SettingsError(`IMAGE_STORE cannot be written to. ${String(cause)}`, { cause });
  }

  return new FSDriver({ location: folder, visibility: 'private' });
}

async function bucketDriver(settings: Settings) {
  const { S3_ENDPOINT, S3_ACCESS_KEY_ID = '', S3_SECRET_ACCESS_KEY = '' } = settings;
  const { S3Driver } = await import('flydrive/drivers/s3');

  return new S3Driver({
    bucket: new URL(settings.IMAGE_STORE).host,
    region: settings.S3_REGION,
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
    ...(S3_ENDPOINT && { endpoint: S3_ENDPOINT, forcePathStyle: true }),
    visibility: 'private',
    // New Amazon buckets refuse ACLs, and some other providers refuse the SDK's optional checksums.
    supportsACL: false,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5_000, socketTimeout: 20_000 },
  });
}
