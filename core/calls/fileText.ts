import { ListRefused, MAX_LIST_BYTES } from './ownList';
import type { Steps } from './steps';

const PIECE = 16_384;

/** How a PDF, a word processor's RTF, and a workbook or other archive begin. */
const DOCUMENT = /^(?:%PDF|\{\\rtf|PK\x03)/;
const CONTROLS = /[\0-\x08\x0E-\x1A]/g;
const INVISIBLE = /[\0\x1A\xAD\u200B-\u200F\u2060\uFEFF]/g;

/** Text may hold a stray control character. Binary data is full of them. */
const isBinary = (start: string): boolean =>
  DOCUMENT.test(start) ||
  (start.match(CONTROLS)?.length ?? 0) > 2 + start.length / 100;

const textOfUnits = (units: Uint8Array | Uint16Array): string =>
  String.fromCharCode.apply(null, units as unknown as number[]);

// The phones' TextDecoder knows only UTF-8. Spreadsheets on Windows also save
// UTF-16 and Windows-1252, and operators write the zero of a call as Ø.

function* utf16Pieces(bytes: Uint8Array, lowAt: 0 | 1): Generator<string> {
  for (let from = 0; from < bytes.length; from += PIECE) {
    const units = new Uint16Array(Math.min(PIECE, bytes.length - from) >> 1);
    for (let i = 0, at = from; i < units.length; i++, at += 2) {
      units[i] = bytes[at + lowAt]! | (bytes[at + 1 - lowAt]! << 8);
    }
    yield textOfUnits(units);
  }
}

function utf8OrLatin1(bytes: Uint8Array): string {
  const latin1 = textOfUnits(bytes);
  try {
    return decodeURIComponent(escape(latin1));
  } catch {
    return latin1;
  }
}

function* bytePieces(bytes: Uint8Array): Generator<string> {
  for (let from = 0, to; from < bytes.length; from = to) {
    to = from + PIECE;
    // A piece never ends inside a UTF-8 character, which has up to four bytes.
    while (to < from + PIECE + 3 && (bytes[to] ?? 0) >> 6 === 0b10) to++;
    yield utf8OrLatin1(bytes.subarray(from, to));
  }
}

function* pastedPieces(text: string): Generator<string> {
  for (let from = 0; from < text.length; from += PIECE) {
    yield text.slice(from, from + PIECE);
  }
}

function piecesOf(input: string | Uint8Array): Generator<string> {
  if (typeof input === 'string') return pastedPieces(input);
  if (input[0] === 0xff && input[1] === 0xfe) return utf16Pieces(input, 0);
  if (input[0] === 0xfe && input[1] === 0xff) return utf16Pieces(input, 1);
  return bytePieces(input);
}

/** The text of a file or a paste, with plain line ends and nothing invisible. */
export function* plainText(input: string | Uint8Array): Steps<string> {
  if (input.length > MAX_LIST_BYTES) throw new ListRefused('tooLarge');
  const pieces: string[] = [];
  for (const piece of piecesOf(input)) {
    if (pieces.length === 0 && isBinary(piece)) {
      throw new ListRefused('binary');
    }
    pieces.push(piece.replace(/\r\n?/g, '\n').replace(INVISIBLE, ''));
    yield;
  }
  return pieces.join('');
}
