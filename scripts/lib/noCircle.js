const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const ts = require('typescript');

const ROOT = path.resolve(__dirname, '../..');

/** The project's own file that an import names, if it names one. */
function fileNamed(name, importer) {
  const base = name.startsWith('@/')
    ? path.join(ROOT, name.slice(2))
    : path.resolve(path.dirname(importer), name);
  return [`${base}.ts`, `${base}/index.ts`].find(existsSync);
}

const importsOf = (file) =>
  ts
    .preProcessFile(readFileSync(file, 'utf8'))
    .importedFiles.flatMap(({ fileName }) => fileNamed(fileName, file) ?? []);

function leadsTo(file, goal, seen) {
  if (file === goal) return true;
  if (seen.has(file)) return false;
  seen.add(file);
  return importsOf(file).some((next) => leadsTo(next, goal, seen));
}

/** An ESLint rule like `import/no-cycle`, which cannot be made to follow type imports. */
module.exports = {
  create(context) {
    const seen = new Set();
    return {
      '[source.type="Literal"]'({ source }) {
        const file = fileNamed(source.value, context.filename);
        if (file && leadsTo(file, context.filename, seen)) {
          context.report({
            node: source,
            message: 'This import leads back here.',
          });
        }
      },
    };
  },
};
