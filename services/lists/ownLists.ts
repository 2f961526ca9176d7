import * as z from 'zod';

import { listOfGroups, type CallList } from '@/core/calls/callList';
import {
  callsIn,
  groupCalls,
  listNameSchema,
  MAX_LIST_NAME_LENGTH,
  type ListCopy,
} from '@/core/calls/ownList';
import { freeName } from '@/core/names';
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

/** A list that has just been saved, and whether its calls were here before. */
export type AddedList = OwnList & { wasKept: boolean };

const ID_LENGTH = 16;
const LABEL = '.label.json';
const CALLS = '.calls.json';
const FACTS = '.facts.csv';

/**
 * The operator's own call lists. Each is two files: its calls, which never
 * change, and a small label, so that listing and renaming read no calls. A
 * call history has a third, with its facts, which are no part of the list's id.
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

  async isDamaged(id: string): Promise<boolean> {
    return (await this.groupsOf(id)) === null;
  }

  /** What the call history that a list was read from says of its calls. */
  factsOf(id: string): Promise<string | undefined> {
    return this.files.read(id + FACTS);
  }

  async rename(list: OwnList, name: string): Promise<void> {
    await this.label({ ...list, name });
    this.changed();
  }

  async remove(id: string): Promise<void> {
    await this.files.remove(id + CALLS);
    if (this.lastOpened?.id === id) this.lastOpened = undefined;
    this.changed();
    await this.files.remove(id + FACTS);
    await this.files.remove(id + LABEL);
  }

  /** Every readable list, as a backup holds it. */
  async copies(): Promise<ListCopy[]> {
    const copies: ListCopy[] = [];
    for (const { id, name } of await this.all()) {
      const groups = await this.groupsOf(id);
      if (!groups) continue;
      const calls = callsIn(groups).join(' ');
      copies.push({ name, calls, facts: await this.factsOf(id) });
    }
    return copies;
  }

  /** Brings a list back from a backup, and replaces nothing that is here. */
  restore({ name, calls, facts }: ListCopy): Promise<AddedList> {
    return this.add(name, calls.split(' '), facts, { keepFacts: true });
  }

  /** Calls that are here already keep their list's name, and usually take the new facts. */
  async add(
    name: string,
    calls: readonly string[],
    facts?: string,
    { keepFacts = false } = {},
  ): Promise<AddedList> {
    const groups = await betweenFrames(groupCalls(calls));
    const text = JSON.stringify(groups);
    const id = await this.idOf(text);
    const count = listOfGroups(id, groups).count(DEFAULT_OPTIONS);
    const kept = (await this.all()).find((list) => list.id === id);
    const list = await this.label({ id, name: kept?.name ?? name, count });
    if (facts && !(keepFacts && (await this.factsOf(id))))
      await this.files.write(id + FACTS, facts);
    // A list appears with its calls, so they are written last.
    await this.files.write(id + CALLS, text);
    this.changed();
    return { ...list, wasKept: kept !== undefined };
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
    const tidy = listNameSchema.parse(wanted);
    const name = freeName(tidy, others, MAX_LIST_NAME_LENGTH);
    await this.files.write(id + LABEL, JSON.stringify({ name, count }));
    return { id, name, count };
  }

  private changed(): void {
    this.listeners.forEach((listener) => listener());
  }
}
