/** The wanted name, or if that is taken in any case of letters, "Name 2" and so on. */
export function freeName(
  wanted: string,
  others: readonly { name: string }[],
  maxLength: number,
): string {
  const taken = new Set(others.map(({ name }) => name.toLowerCase()));
  let name = wanted;
  for (let n = 2; taken.has(name.toLowerCase()); n++)
    name = `${wanted.slice(0, maxLength - ` ${n}`.length)} ${n}`;
  return name;
}
