import path from 'node:path';

/** npm runs a script in the project's root, and says here where the user was. */
export const userPath = (given: string): string =>
  path.resolve(process.env.INIT_CWD ?? '', given);
