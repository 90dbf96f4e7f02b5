export interface Progress {
  done: number;
  total: number;
}

export type ReportProgress = (progress: Progress) => void;

/** A file that someone has brought, on its way to a reader. */
export interface IncomingFile {
  /** Its path on this machine, or its bytes. */
  source: string | Buffer;
  /** Null for the publisher's own files. */
  parishId: string | null;
  /** Aborts when the sender hangs up. A job or a command has none. */
  signal?: AbortSignal;
  /** Hears from a reader that says how far it has come. */
  onProgress?: ReportProgress;
}
