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
  // A comma parts two calls, also where a layout has it among the letters.
  if (key === ',') return undefined;
  return /^(?:Key|Digit)(.)$/.exec(code)?.[1];
}

/** AZERTY's unshifted top row, and letters other than A to Z. */
const FOREIGN = /[&"'(_\-\u00C0-\u1FFF\u3040-\uD7AF]/g;

/** Whether a tidied entry would be a call, had its keys been on a US layout. */
export function isOfOtherLayout(text: string): boolean {
  const rest = text.replace(FOREIGN, '');
  return rest !== text && /^[A-Z0-9/?]*$/.test(rest);
}
