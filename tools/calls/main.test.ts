import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';

const ROOT = path.resolve(import.meta.dirname, '../..');
const folder = mkdtempSync(path.join(tmpdir(), 'pileup-calls-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Runs the command from another folder, on a file in that folder. */
function callsIn(text) {
  writeFileSync(path.join(folder, 'my list.txt'), text);
  const command = ['--prefix', ROOT, 'run', '-s', 'calls', '--', 'my list.txt'];
  return spawnSync('npm', command, { cwd: folder, encoding: 'utf8' });
}

test('prints the calls, one a line', () => {
  expect(callsIn('n3qq, W4RR, N3QQ')).toMatchObject({
    status: 0,
    stdout: 'N3QQ\nW4RR\n',
  });
});

test("exits with 1 and the app's message when it finds none", () => {
  expect(callsIn('ANTENNA')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('No callsigns were found'),
  });
});
