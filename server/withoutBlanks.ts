/** `PORT=` and `?callers=` mean the same as leaving the name out. */
export const withoutBlanks = (values: object): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== ''),
  );
