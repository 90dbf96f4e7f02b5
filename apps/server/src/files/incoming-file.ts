/** A file that someone has brought, on its way to a reader. */
export interface IncomingFile {
  /** Its path on this machine, or its bytes. */
  source: string | Buffer;
  /** Null for the publisher's own files. */
  parishId: string | null;
  /** Aborts when the sender hangs up. A job or a command has none. */
  signal?: AbortSignal;
}
