import * as z from 'zod';

import { listOfGroups, type CallList } from '@/core/calls/callList';
import {
  callsIn,
  groupCalls,
  listNameSchema,
  MAX_LIST_NAME_LENGTH,
  type ListCopy,
} from '@/core/calls/ownList';
import type { CallGroup } from '@/core/pileup/pool';
import { DEFAULT_OPTIONS } from '@/core/settings';

import { betweenFrames } from './betweenFrames';

/** Named texts on the device: files on phones, and IndexedDB in browsers. */
export interface ListFiles {
  names(): Promise<string[]>;
  read(name: string): Promise<string | undefined>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

const labelSchema = z.object({ name: listNameSchema, count: z.int() });

export type OwnList = z.infer<typeof labelSchema> & { id: string };

const ID_LENGTH = 16;
const LABEL = '.label.json';
const CALLS = '.calls.json';

/**
 * The operator's own call lists. Each is two files: its calls, which never
 * change, and a small label, so that listing and renaming read no calls.
 */
export class OwnLists {
  private readonly listeners = new Set<() => void>();
  /** The list in use stays in memory, so that Start reads nothing. */
  private lastOpened?: CallList;

  constructor(
    private readonly files: ListFiles,
    private readonly sha256Of: (text: string) => Promise<string>,
  ) {}

  subscribe(listener: () => void): void {
    this.listeners.add(listener);
  }

  /** Every list, in the order of their names. */
  async all(): Promise<OwnList[]> {
    const ids = (await this.files.names())
      .filter((name) => name.endsWith(CALLS))
      .map((name) => name.slice(0, -CALLS.length));
    const lists = await Promise.all(ids.map((id) => this.labelOf(id)));
    return lists.sort((a, b) => a.name.localeCompare(b.name));
  }

  /** Null when the list has been deleted, or its calls are damaged. */
  async open(id: string): Promise<CallList | null> {
    if (this.lastOpened?.id === id) return this.lastOpened;
    const groups = await this.groupsOf(id);
    return groups && (this.lastOpened = listOfGroups(id, groups));
  }

  /** Adding the same calls again only renames their list. */
  add(name: string, calls: readonly string[]): Promise<OwnList> {
    return this.store(calls, () => name);
  }

  async rename(list: OwnList, name: string): Promise<void> {
    await this.label({ ...list, name });
    this.changed();
  }

  async remove(id: string): Promise<void> {
    await this.files.remove(id + CALLS);
    if (this.lastOpened?.id === id) this.lastOpened = undefined;
    this.changed();
    await this.files.remove(id + LABEL);
  }

  /** Every readable list, as a backup holds it. */
  async copies(): Promise<ListCopy[]> {
    const copies: ListCopy[] = [];
    for (const { id, name } of await this.all()) {
      const groups = await this.groupsOf(id);
      if (groups) copies.push({ name, calls: callsIn(groups).join(' ') });
    }
    return copies;
  }

  /** Brings a list back from a backup. One that is still here keeps its name. */
  async restore({ name, calls }: ListCopy): Promise<OwnList> {
    const here = await this.all();
    return this.store(
      calls.split(' '),
      (id) => here.find((list) => list.id === id)?.name ?? name,
    );
  }

  private async store(
    calls: readonly string[],
    nameFor: (id: string) => string,
  ): Promise<OwnList> {
    const groups = await betweenFrames(groupCalls(calls));
    const text = JSON.stringify(groups);
    const id = await this.idOf(text);
    const count = listOfGroups(id, groups).count(DEFAULT_OPTIONS);
    // A list appears with its calls, so they are written last.
    const list = await this.label({ id, name: nameFor(id), count });
    await this.files.write(id + CALLS, text);
    this.changed();
    return list;
  }

  private async idOf(text: string): Promise<string> {
    return (await this.sha256Of(text)).slice(0, ID_LENGTH);
  }

  /** A text that still has its hash is the one that `groupCalls` made. */
  private async groupsOf(id: string): Promise<CallGroup[] | null> {
    const text = await this.files.read(id + CALLS);
    const whole = text !== undefined && (await this.idOf(text)) === id;
    return whole ? (JSON.parse(text) as CallGroup[]) : null;
  }

  /** A list whose label is damaged goes by its id until it is renamed. */
  private async labelOf(id: string): Promise<OwnList> {
    const text = await this.files.read(id + LABEL);
    try {
      return { id, ...labelSchema.parse(JSON.parse(text ?? '')) };
    } catch {
      const count = (await this.open(id))?.count(DEFAULT_OPTIONS) ?? 0;
      return { id, name: id, count };
    }
  }

  /** Writes a list's label. A name that another list has gets a number. */
  private async label({ id, name: wanted, count }: OwnList): Promise<OwnList> {
    const others = (await this.all()).filter((list) => list.id !== id);
    const stem = listNameSchema.parse(wanted);
    let name = stem;
    for (let n = 2; others.some((list) => list.name === name); n++) {
      name = `${stem.slice(0, MAX_LIST_NAME_LENGTH - ` ${n}`.length)} ${n}`;
    }
    await this.files.write(id + LABEL, JSON.stringify({ name, count }));
    return { id, name, count };
  }

  private changed(): void {
    this.listeners.forEach((listener) => listener());
  }
}
