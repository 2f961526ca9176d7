import type { ByteSource } from '@/core/backup/file';

export interface PickedFile extends ByteSource {
  name: string;
  bytes(): Promise<Uint8Array>;
}

/** Adds a piece of text to the end of a file. */
export type Write = (text: string) => void;

/** A file to be made. It is written in pieces, so it is never whole in memory. */
export interface NewFile<Result> {
  name: string;
  type: 'text/csv' | 'application/json';
  fill(write: Write): Promise<Result>;
}

/** The chosen file is over the limit. None of it has been read. */
export class FileTooLarge extends Error {
  constructor(readonly fileName: string) {
    super(`${fileName} is too large`);
  }
}
