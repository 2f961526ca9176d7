/** A whole string, a brace, or the quote of a string that has not ended yet. */
const MARK = /"[^"\\]*(?:\\.[^"\\]*)*"|["{}]/g;

/** What stands in the outline for an item that was cut out. */
export const CUT_OUT = '';

/**
 * Cuts the objects out of some top-level arrays of a JSON text that comes in
 * pieces, however it is laid out. It checks nothing: `JSON.parse` then reads
 * each item, and the outline that is left. Under Hermes that is about ten times
 * as fast as a streaming parser written in JavaScript.
 */
export class ItemCutter<Name extends string> {
  private passed = '';
  private pending = '';
  /** How much of the pending text has been searched. */
  private searched = 0;
  private depth = 0;
  private within: Name | undefined;

  constructor(private readonly names: readonly Name[]) {}

  /** The text so far, less the items that were cut out. */
  get outline(): string {
    return this.passed + this.pending;
  }

  /** Whether an object has begun and not ended. */
  get isOpen(): boolean {
    return this.depth > 0;
  }

  /** Takes the next piece, and gives each item that ends in it. */
  take(piece: string): { name: Name; text: string }[] {
    const text = this.pending + piece;
    const items = [];
    let from = 0;
    let found: RegExpExecArray | null;
    MARK.lastIndex = this.searched;
    while ((found = MARK.exec(text)) && found[0] !== '"') {
      const mark = found[0];
      if (mark === '{') {
        if (++this.depth !== 2 || !this.within) continue;
        this.passed += text.slice(from, found.index).trim();
        from = found.index;
      } else if (mark === '}') {
        if (this.depth-- !== 2 || !this.within) continue;
        items.push({
          name: this.within,
          text: text.slice(from, MARK.lastIndex),
        });
        this.passed += JSON.stringify(CUT_OUT);
        from = MARK.lastIndex;
      } else if (this.depth === 1) {
        this.within = this.names.find((name) => mark === `"${name}"`);
      }
    }
    this.searched = (found?.index ?? text.length) - from;
    this.pending = text.slice(from);
    return items;
  }
}
