import type { Migration } from 'kysely';

import { key } from './firstTables';

/** Every score that release 1.1 took for a tape was of a first hearing. */
export const deletionsAndHearings: Migration = {
  async up({ schema }) {
    await schema
      .createTable('deletedAccounts')
      .addColumn('userId', 'text', key)
      .execute();

    await schema
      .alterTable('scores')
      .addColumn('heardBefore', 'integer', (column) =>
        column.notNull().defaultTo(0),
      )
      .execute();
    await schema.dropIndex('tape_board').execute();
    await schema
      .createIndex('tape_board')
      .on('scores')
      .columns(['tape', 'heardBefore', 'total desc', 'wrongEntries', 'arrival'])
      .where('tape', 'is not', null)
      .execute();

    // An operator has one score on a tape, but may have had others before it.
    await schema.dropIndex('one_run_of_each_tape').execute();
    await schema
      .createIndex('runs_of_tape')
      .on('publishedRuns')
      .columns(['userId', 'tape'])
      .where('tape', 'is not', null)
      .execute();
    await schema
      .createIndex('one_score_on_each_tape')
      .unique()
      .on('scores')
      .columns(['userId', 'tape'])
      .where('tape', 'is not', null)
      .execute();
  },
};
