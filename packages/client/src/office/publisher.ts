import { Done, Picture, type ReadingsRangeQuery } from '@parish/contract';
import {
  Coverage,
  DirectoryEntry,
  EditableArtwork,
  ImportProgress,
  ImportReport,
  Overview,
  Place,
  type ArtworkEdit,
  type OverviewQuery,
  type PassageEdit,
} from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';
import { fileUpload, type ImportOptions } from './file-upload';

export function publisherRequests(send: Send) {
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

    importLicensedText: (file: Blob, options?: ImportOptions) =>
      send('/v1/publisher/licensed-text/import', ImportReport, fileUpload(file, options)),
  };
}
