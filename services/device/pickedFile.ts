export interface PickedFile {
  name: string;
  bytes(): Promise<Uint8Array>;
  /** Read as UTF-8. */
  text(): Promise<string>;
}

export interface TextFile {
  name: string;
  type: 'text/csv' | 'application/json';
  text: string;
}

/** The chosen file is over the limit. None of it has been read. */
export class FileTooLarge extends Error {
  constructor(readonly fileName: string) {
    super(`${fileName} is too large`);
  }
}
