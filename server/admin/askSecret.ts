import { createInterface } from 'node:readline';

/** One line of standard input. A terminal does not show it as it is typed. */
export async function askSecret(prompt: string): Promise<string | undefined> {
  const { stdin, stderr } = process;
  // Readline takes over the terminal's echo, and has no output to echo to.
  const lines = createInterface({ input: stdin, terminal: stdin.isTTY });
  stderr.write(prompt);
  try {
    for await (const line of lines) return line;
    return undefined;
  } finally {
    lines.close();
    stderr.write('\n');
  }
}
