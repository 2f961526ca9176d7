// Compiles modules for Jest. On a fresh clone Babel would take a minute for each
// platform, so esbuild does every module that needs nothing special.
const { createTransformer } = require('babel-jest');
const { transformSync, version } = require('esbuild');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { extname } = require('node:path');

const OWN_SOURCE = readFileSync(__filename);
const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

/** Flow's types, Jest's hoisted mocks and Reanimated's worklets. */
const BABEL_SYNTAX = /@flow|jest\.mock\(|from 'react-native-reanimated'/;

const withEsbuild = (platform) => ({
  getCacheKey: (source, file) =>
    createHash('sha1')
      .update(OWN_SOURCE)
      .update([version, platform, file, source].join('\0'))
      .digest('hex'),

  process(source, file) {
    const { code, map } = transformSync(source, {
      sourcemap: !file.includes('node_modules'),
      sourcefile: file,
      loader: LOADERS[extname(file)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      target: 'node20',
      supported: { 'dynamic-import': false },
      // As under Babel, a field that only declares a type sets nothing.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    });
    return { code, map: map || null };
  },
});

/** What this process has compiled so far, for either platform. */
const compiled = new Map();

function compileOnce(compiler, platform, source, file, options) {
  // Outside production, EXPO_OS is all that either compiler does by platform.
  const key = [source.includes('EXPO_OS') && platform, file, source].join('\0');
  if (!compiled.has(key)) {
    compiled.set(key, compiler.process(source, file, options));
  }
  return compiled.get(key);
}

exports.createTransformer = ({ platform }) => {
  const esbuild = withEsbuild(platform);
  const babel = createTransformer({
    caller: { name: 'metro', bundler: 'jest', platform },
    overrides: [{ test: /node_modules/, sourceMaps: false }],
  });
  const compilerFor = (source) => (BABEL_SYNTAX.test(source) ? babel : esbuild);
  return {
    getCacheKey: (...input) => compilerFor(...input).getCacheKey(...input),
    process: (...input) =>
      compileOnce(compilerFor(...input), platform, ...input),
  };
};
