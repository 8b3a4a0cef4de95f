import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { OperatorError } from '../operatorError';

const INTERRUPTED_EXIT_CODE = 130;

async function promptForPassword(): Promise<string> {
  // Without an `output`, readline edits the line in raw mode and echoes nothing.
  const terminal = createInterface({ input: process.stdin, terminal: true, historySize: 0 });
  terminal.on('SIGINT', () => process.exit(INTERRUPTED_EXIT_CODE));
  const lines = terminal[Symbol.asyncIterator]();

  async function readHiddenLine(prompt: string): Promise<string> {
    process.stderr.write(prompt);
    const line = await lines.next();
    process.stderr.write('\n');
    return line.done ? '' : line.value;
  }

  const password = await readHiddenLine('Password: ');
  const repeatedPassword = await readHiddenLine('Repeat the password: ');
  terminal.close();
  if (password !== repeatedPassword) throw new OperatorError('The two passwords differ.');
  return password;
}

/** Prompts on a terminal and otherwise reads standard input, so the password never appears in the process list. */
export async function readPassword(): Promise<string> {
  return process.stdin.isTTY ? promptForPassword() : (await readText(process.stdin)).replace(/\r?\n$/, '');
}
