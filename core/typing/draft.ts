/** The field holds several calls, which are entered together. */
export const MAX_TYPED_LENGTH = 120;

/** A keystroke that raced an edit of ours is reported well within this time. */
const RACE_MS = 1000;

/** A change to a text. Its place is counted from the end, as the caret's is. */
interface Edit {
  removed: number;
  added: string;
  /** How many characters follow it. */
  tail: number;
}

/** The smallest edit between two texts. Of equal ones, the nearest to a caret. */
function editBetween(before: string, after: string, caretTail: number): Edit {
  const shorter = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  const growTail = (limit: number): void => {
    while (
      tail < limit &&
      before[before.length - 1 - tail] === after[after.length - 1 - tail]
    )
      tail++;
  };
  growTail(Math.min(caretTail, shorter));
  while (head < shorter - tail && before[head] === after[head]) head++;
  growTail(shorter - head);
  return {
    removed: before.length - head - tail,
    added: after.slice(head, after.length - tail),
    tail,
  };
}

const sizeOf = ({ removed, added }: Edit): number => removed + added.length;

/** Keys only add or only remove. Anything else replaced a selection. */
const isKeystrokes = ({ removed, added }: Edit): boolean =>
  removed > 0 !== added.length > 0;

/**
 * The text of a field that both the keyboard and the app edit.
 *
 * A phone's field drops an edit from JavaScript if a key arrived while the edit
 * was on its way, and then reports its older text with that key added. So the
 * draft remembers each text that the field may still hold, works out which of
 * them the key changed, and makes the same change to its own text.
 */
export class Draft {
  text = '';
  private selection = { tail: 0, length: 0 };
  /** Earlier texts that the field may still hold, the latest first. */
  private earlier: string[] = [];
  private editedAtMs = -Infinity;

  /** A browser's field never drops an edit, so there `mayDrop` is false. */
  constructor(private readonly mayDrop: boolean) {}

  get caret(): number {
    return this.text.length - this.selection.tail;
  }

  /** Types at the caret, as a key of the keyboard would. */
  insert(key: string, nowMs: number): void {
    const { tail, length } = this.selection;
    this.remember(this.text, nowMs);
    this.apply({ removed: length, added: key, tail });
  }

  /** Empties the draft, and returns what it held. */
  take(nowMs: number): string {
    const { text } = this;
    this.remember(text, nowMs);
    this.apply({ removed: text.length, added: '', tail: 0 });
    return text;
  }

  /** Selects the text, which the field holds already, so that a key replaces it. */
  selectAll(): void {
    this.earlier = [];
    this.selection = { tail: 0, length: this.text.length };
  }

  /** The field reports that the keyboard has changed its text to this. */
  typed(reported: string, nowMs: number): void {
    const editOf = (text: string): Edit =>
      editBetween(text, reported, this.selection.tail);
    const plain = editOf(this.text);
    const raced = this.earlierAt(nowMs).map(editOf).filter(isKeystrokes);
    const likeliest = [...(sizeOf(plain) > 0 ? [plain] : []), ...raced].reduce<
      Edit | undefined
    >((a, b) => (a && sizeOf(a) <= sizeOf(b) ? a : b), undefined);
    this.apply(likeliest ?? plain);
    this.earlier = [];
    if (this.text !== reported) this.remember(reported, nowMs);
  }

  /** The field reports where its selection now is. */
  selected(start: number, end: number, nowMs: number): void {
    const isOldNews = this.earlierAt(nowMs).some(
      ({ length }) => start === end && length - end === this.selection.tail,
    );
    if (isOldNews) return;
    const tail = Math.max(0, this.text.length - end);
    this.selection = { tail, length: end - start };
  }

  private apply({ removed, added, tail }: Edit): void {
    const end = Math.max(0, this.text.length - tail);
    const before = this.text.slice(0, Math.max(0, end - removed));
    const after = this.text.slice(end);
    const room = Math.max(0, MAX_TYPED_LENGTH - before.length - after.length);
    this.text = before + added.slice(0, room) + after;
    this.selection = { tail: after.length, length: 0 };
  }

  private remember(text: string, nowMs: number): void {
    if (!this.mayDrop) return;
    this.earlier = [text, ...this.earlierAt(nowMs)];
    this.editedAtMs = nowMs;
  }

  private earlierAt(nowMs: number): string[] {
    return nowMs - this.editedAtMs < RACE_MS ? this.earlier : [];
  }
}
