import type { Command } from 'commander';
import { SetupError } from '../setup-error';

const NPM_LAUNCHERS = ['start', 'stand-in', 'npx'];
const PARENT_CHECK_MS = 200;

/** npm passes a signal on only to the shell that it started, which dies and would leave us holding the port. */
function stopWithNpm(): void {
  if (!NPM_LAUNCHERS.includes(process.env.npm_lifecycle_event ?? '')) return;
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.kill(process.pid), PARENT_CHECK_MS).unref();
}

export async function run(program: Command): Promise<void> {
  stopWithNpm();
  try {
    await program.showHelpAfterError().parseAsync();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
