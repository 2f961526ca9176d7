import { incomingRunIn, type IncomingRun } from './incomingRuns';
import { openRow } from './rows';

const PREFIX = 'spare:';

/**
 * A second copy of each run that the database has not yet taken whole. A page
 * that closes abandons its database writes, but not one to `localStorage`.
 * A copy is named by its run's key.
 */
export class RecoveryCopies {
  constructor(private readonly local: Storage) {}

  keep(key: string, rowText: string): void {
    try {
      this.local.setItem(PREFIX + key, rowText);
    } catch {
      // There is no room for a copy, but the database may still take the run.
    }
  }

  /** Drops the copies of the runs whose keys begin like this. */
  drop(keyPrefix: string): void {
    for (const key of this.keys(keyPrefix)) this.local.removeItem(PREFIX + key);
  }

  all(): IncomingRun[] {
    return this.keys('').flatMap(
      (key) =>
        incomingRunIn(openRow(key, this.local.getItem(PREFIX + key))).value ??
        [],
    );
  }

  private keys(keyPrefix: string): string[] {
    return Object.keys(this.local)
      .filter((key) => key.startsWith(PREFIX + keyPrefix))
      .map((key) => key.slice(PREFIX.length));
  }
}
