import type { Command } from 'commander';
import { SetupError } from '../setup-error';

export async function run(program: Command): Promise<void> {
  try {
    await program.showHelpAfterError().parseAsync();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
