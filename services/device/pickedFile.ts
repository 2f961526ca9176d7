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

/** What filling a file gave, with the file's size in bytes. */
export type Written<Result> = Result & { size: number };
