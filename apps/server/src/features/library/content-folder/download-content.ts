import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import axios from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { openZip, unpack } from '../../../files/zip';
import { checkHeader } from '../images/encode';
import { listInManifest } from './manifest';
import { shelves, type StarterPicture } from './shelves';

export interface Download {
  folder: string;
  ebibleUrl: string;
  commonsUrl: string;
  userAgent: string;
  report: (line: string) => void;
}

const bibleArchives = { en: 'eng-web-c_usfm.zip', es: 'spabll_usfm.zip' };
const maxBibleMegabytes = 200;

// Commons makes thumbnails only in a few widths, of which this is one.
const pictureWidth = 1280;

const client = axios.create({ responseType: 'arraybuffer', timeout: 120_000 });

// A retry waits at least as long as a 429's Retry-After asks.
axiosRetry(client, { retries: 2, retryDelay: exponentialDelay, shouldResetTimeout: true });

/** Fetches what the folder lacks, one request at a time. Resolves to the paths that it still lacks. */
export async function downloadContent(download: Download): Promise<string[]> {
  const paths: string[] = [];

  await setAsideFormerSpanishBible(download);

  for (const [language, archive] of Object.entries(bibleArchives)) {
    const path = join(download.folder, 'bible', language);
    await fillIfMissing(download, path, (draft) => saveBible(download, archive, draft));
    paths.push(path);
  }

  for (const shelf of shelves) {
    const folder = join(download.folder, shelf.name);

    for (const picture of shelf.starters) {
      const path = join(folder, picture.file);
      await fillIfMissing(download, path, (draft) => savePicture(download, picture, draft));
      paths.push(path);
    }
    if (existsSync(folder)) await listInManifest(folder, shelf);
  }

  return paths.filter((path) => !existsSync(path));
}

/** Version 0.1.0 fetched the "vosotros" edition, whose files have names like `02-GENspablm.usfm`. */
async function setAsideFormerSpanishBible({ folder, report }: Download) {
  const path = join(folder, 'bible', 'es');
  const names = existsSync(path) ? await readdir(path) : [];
  if (!names.some((name) => name.endsWith('spablm.usfm'))) return;

  await rename(path, `${path}.old`);
  report(`Moved the former Spanish Bible to ${path}.old`);
}

// It is written under another name first, so that an interrupted run leaves nothing half done.
async function fillIfMissing(
  { report }: Download,
  path: string,
  save: (draft: string) => Promise<void>,
) {
  if (existsSync(path)) return;

  try {
    await rm(`${path}.part`, { recursive: true, force: true });
    await save(`${path}.part`);
    await rename(`${path}.part`, path);
    report(`Saved ${path}`);
  } catch (error) {
    report(`Could not get ${path}. ${String(error)}`);
  }
}

async function saveBible(download: Download, archive: string, folder: string) {
  const zip = await fetchBytes(download, `${download.ebibleUrl}/Scriptures/${archive}`);
  const files = await openZip(zip, maxBibleMegabytes);
  const books = await unpack(files.filter(({ filename }) => filename.endsWith('.usfm')));
  if (books.size === 0) throw new Error(`${archive} has no USFM file`);

  await mkdir(folder, { recursive: true });
  for (const [name, usfm] of books) {
    await writeFile(join(folder, basename(name)), usfm);
  }
}

// This page leads to a thumbnail, or to the original where that is no wider.
async function savePicture(download: Download, { commonsFile }: StarterPicture, path: string) {
  const page = `Special:FilePath/${encodeURIComponent(commonsFile)}?width=${pictureWidth}`;
  const bytes = await fetchBytes(download, `${download.commonsUrl}/wiki/${page}`);

  await checkHeader(bytes);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, bytes);
}

async function fetchBytes({ userAgent }: Download, url: string): Promise<Uint8Array> {
  const { data } = await client.get<Uint8Array>(url, { headers: { 'user-agent': userAgent } });

  return data;
}
