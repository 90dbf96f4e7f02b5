import { Done, Picture, type PrayerParams, type ReadingsRangeQuery } from '@parish/contract';
import {
  Coverage,
  DevotionalImportReport,
  DirectoryEntry,
  EditableArtwork,
  ImportProgress,
  ImportReport,
  LicensedTextReport,
  Overview,
  Place,
  type ArtworkEdit,
  type OverviewQuery,
  type PassageEdit,
  type PassageQuery,
  type SheetQuery,
} from '@parish/contract/office';
import { z } from 'zod';
import { path } from '../path';
import type { Send } from '../send';
import { fileUpload, type ImportOptions } from './file-upload';

const sheetMilliseconds = 60_000;

export function publisherRequests(send: Send) {
  const downloadSheet = (address: string, searchParams: SheetQuery) =>
    send(address, z.instanceof(Blob), {
      searchParams,
      readAs: 'blob',
      timeout: sheetMilliseconds,
      totalTimeout: sheetMilliseconds,
    });

  return {
    listDirectory: (searchParams: Partial<OverviewQuery> = {}) =>
      send('/v1/publisher/parishes', Overview, { searchParams }),

    getDirectoryEntry: (id: string) => send(path`/v1/publisher/parishes/${id}`, DirectoryEntry),

    setParishClosed: (id: string, closed: boolean) =>
      send(path`/v1/publisher/parishes/${id}/closed`, DirectoryEntry, {
        method: 'put',
        json: { closed },
      }),

    getPlace: (zip: string) => send(path`/v1/publisher/places/${zip}`, Place),

    importDirectory: (file: Blob, options?: ImportOptions) =>
      send('/v1/parishes/import', ImportReport, fileUpload(file, options)),

    importTimes: (file: Blob, options?: ImportOptions) =>
      send('/v1/parishes/times/import', ImportReport, fileUpload(file, options)),

    getDirectoryProgress: () => send('/v1/parishes/import/progress', ImportProgress),

    uploadLibraryPicture: (file: Blob) => send('/v1/publisher/images', Picture, fileUpload(file)),

    getArtwork: (id: string) => send(path`/v1/publisher/art/${id}`, EditableArtwork),

    saveArtwork: (id: string, json: ArtworkEdit) =>
      send(path`/v1/publisher/art/${id}`, EditableArtwork, { method: 'put', json }),

    removeArtwork: (id: string) => send(path`/v1/publisher/art/${id}`, Done, { method: 'delete' }),

    getCoverage: (searchParams: ReadingsRangeQuery) =>
      send('/v1/publisher/licensed-text', Coverage, { searchParams }),

    savePassage: (json: PassageEdit) =>
      send('/v1/publisher/licensed-text', Done, { method: 'put', json }),

    removePassage: (searchParams: PassageQuery) =>
      send('/v1/publisher/licensed-text', Done, { method: 'delete', searchParams }),

    downloadLackingText: (query: SheetQuery) =>
      downloadSheet('/v1/publisher/licensed-text/lacking', query),

    importLicensedText: (file: Blob, options?: ImportOptions) =>
      send('/v1/publisher/licensed-text/import', LicensedTextReport, fileUpload(file, options)),

    downloadDevotionalTemplate: (query: SheetQuery) =>
      downloadSheet('/v1/publisher/devotionals/template', query),

    importDevotionals: (file: Blob, options?: ImportOptions) =>
      send('/v1/publisher/devotionals/import', DevotionalImportReport, fileUpload(file, options)),

    restorePrayer: ({ id, language }: PrayerParams) =>
      send(path`/v1/publisher/prayers/${id}/${language}/restore`, Done, { method: 'post' }),
  };
}
