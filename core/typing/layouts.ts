/** What a browser says of a key: the character that it gave, and its place. */
interface Key {
  key: string;
  code: string;
  shiftKey: boolean;
}

/** These mean something as they are, wherever a layout has them. */
const MEANT = /^[A-Z0-9Ø/?\s]$/i;

/**
 * The character at a key's place on a US keyboard, if the key gave one that is
 * of no use, as on a Cyrillic layout or on AZERTY's unshifted top row.
 */
export function characterByPlace({
  key,
  code,
  shiftKey,
}: Key): string | undefined {
  if (key.length > 1 || MEANT.test(key)) return undefined;
  if (code === 'Slash') return shiftKey ? '?' : '/';
  return /^(?:Key|Digit)(.)$/.exec(code)?.[1];
}

/** Whether a tidied entry has letters that are not Latin, or AZERTY's top row. */
export const isOfOtherLayout = (text: string): boolean =>
  /[\u0080-\uFFFF&"'(_-]/.test(text);
