import { resolve } from 'node:path';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Settings } from '../settings';

export type ImageStore = Pick<Disk, 'put' | 'getBytes' | 'exists'>;

export async function createImageStore(settings: Settings): Promise<ImageStore> {
  if (settings.IMAGE_STORE.startsWith('s3://')) return openBucket(settings);

  return new Disk(new FSDriver({ location: resolve(settings.IMAGE_STORE), visibility: 'private' }));
}

async function openBucket(settings: Settings): Promise<ImageStore> {
  const { S3_ENDPOINT, S3_ACCESS_KEY_ID = '', S3_SECRET_ACCESS_KEY = '' } = settings;
  const { S3Driver } = await import('flydrive/drivers/s3');

  const driver = new S3Driver({
    bucket: new URL(settings.IMAGE_STORE).host,
    region: settings.S3_REGION,
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
    ...(S3_ENDPOINT && { endpoint: S3_ENDPOINT, forcePathStyle: true }),
    visibility: 'private',
    // New Amazon buckets refuse ACLs, and some other providers refuse the SDK's optional checksums.
    supportsACL: false,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5_000, socketTimeout: 20_000 },
  });
  return new Disk(driver);
}
