import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const HERE = 'tools/phone-engine';
const CACHE = '.cache/phone-engine';
const PROGRAMS = ['g++', 'gcc', 'make', 'flock'];
const NODE_HEADERS = path.resolve(process.execPath, '../../include/node');

const inRoot = (...parts: string[]): string => path.join(ROOT, ...parts);

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Changes with our sources and with the version of either library compiled. */
function fingerprint(): string {
  const hash = createHash('sha256');
  for (const file of [
    inRoot(HERE, 'Makefile'),
    ...filesUnder(inRoot(HERE, 'native')),
    ...filesUnder(inRoot(HERE, 'library')),
    inRoot('node_modules/react-native-audio-api/package.json'),
    inRoot('node_modules/react-native/package.json'),
  ]) {
    hash.update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

function requireToolchain(): void {
  if (process.platform !== 'linux' || process.arch !== 'x64') {
    throw new Error(
      `The phone engine builds only on x86-64 Linux, and this is ${process.arch} ${process.platform}.`,
    );
  }
  const missing = PROGRAMS.filter(
    (program) => spawnSync(program, ['--version']).error,
  );
  if (missing.length > 0) {
    throw new Error(
      `The phone engine needs ${missing.join(', ')} on PATH. On Debian or Ubuntu: apt-get install g++ make util-linux`,
    );
  }
}

/** Builds the engine unless it is up to date, and returns its folder. */
export function compileEngine(): string {
  const out = path.join(CACHE, fingerprint());
  if (existsSync(inRoot(out, 'complete'))) return inRoot(out);

  requireToolchain();
  mkdirSync(inRoot(out), { recursive: true });
  console.error('Building the phone engine. This takes a few minutes, once.');
  // A second process waits at the lock, and then make finds nothing to do.
  const { status } = spawnSync(
    'flock',
    [
      path.join(CACHE, 'lock'),
      'make',
      '--silent',
      `--jobs=${availableParallelism()}`,
      `--file=${HERE}/Makefile`,
      `OUT=${out}`,
      `NODE_HEADERS=${NODE_HEADERS}`,
    ],
    { cwd: ROOT, stdio: ['ignore', process.stderr.fd, process.stderr.fd] },
  );
  if (status !== 0) {
    throw new Error('The phone engine did not build. See the errors above.');
  }
  return inRoot(out);
}
