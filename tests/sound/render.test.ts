import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';

import { BUNDLED_LIST_ID } from '@/constants/rules';
import { submissionSchema } from '@/core/api/scores';
import { reportOf } from '@/tools/render/report';
import { readScene } from '@/tools/render/scene';

import { render } from './takes';

const folder = mkdtempSync(path.join(tmpdir(), 'render-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Runs the command as a user would from a folder of their own. */
const command = (...args) =>
  spawnSync(
    'npm',
    ['--prefix', process.cwd(), 'run', '-s', 'render', '--', ...args],
    { cwd: folder, encoding: 'utf8' },
  );

const report = async (scene) =>
  reportOf((await render('phone', scene)).run, readScene(scene));

test('a club gets a tape and its answer key in the folder that it is in', () => {
  const { stdout } = command(
    ...'--tape 2031-03-01-slow tape.wav --key key.csv --engine phone'.split(
      ' ',
    ),
  );
  const { callers, run, tape } = JSON.parse(stdout);
  expect([tape, run.ending]).toEqual(['2031-03-01-slow', 'timeUp']);
  const wav = readFileSync(path.join(folder, 'tape.wav'));
  expect(Math.round(wav.length / 8 / 8000)).toBe(185);
  const rows = readFileSync(path.join(folder, 'key.csv'), 'utf8').split('\r\n');
  expect(rows[0]).toBe('Number,Call,First heard (s),Sends,WPM,Hz');
  expect(rows.slice(1, -1).map((row) => row.split(',')[1])).toEqual(
    callers
      .sort((a, b) => a.sends[0].startMs - b.sends[0].startMs)
      .map(({ call }) => call),
  );
});

test('a scene that is not JSON is refused by name', () => {
  writeFileSync(path.join(folder, 'cut.json'), '{"seconds": ');
  const { status, stdout, stderr } = command('cut.json', 'out.wav');
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toContain('cut.json is not JSON');
});

test('a whole run gives the body to publish, unless its callers are the scene’s own', async () => {
  const scene = { seconds: 61, settings: { callers: 1, runLengthSec: 60 } };
  const [{ call }] = (await report({ ...scene, seconds: 1 })).callers;
  const entries = [{ atMs: 4000, text: call }];

  const { run, publish, tape } = await report({ ...scene, entries });
  expect([run.entries, tape]).toEqual([entries, null]);
  expect(submissionSchema.parse(publish)).toMatchObject({
    total: run.total,
    record: { seed: 1, listId: BUNDLED_LIST_ID, log: entries },
  });

  const own = await report({ ...scene, entries, callers: [{ call }] });
  expect([own.run.complete, own.publish]).toEqual([true, null]);
  expect(own.run.listId).not.toBe(BUNDLED_LIST_ID);
});

test('the call filters hold for bundled calls', async () => {
  const settings = { callers: 10, longestCall: 4, noPortables: true };
  const { callers } = await report({ seconds: 2, settings });
  expect(callers.filter(({ call }) => /^\w{3,4}$/.test(call))).toHaveLength(10);
});
