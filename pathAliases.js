const path = require('node:path');
const {compilerOptions} = require('./tsconfig.json');

/** The `paths` of tsconfig.json as absolute directories, for Babel, Vite and Vitest. */
module.exports = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    path.dirname(alias),
    path.resolve(__dirname, path.dirname(target)),
  ]),
);
