import { Command } from 'commander';
import { InputError } from '../common/errors.js';
import { loadEnvFile } from '../config/env-file.js';
import { checkCommand } from './check.command.js';
import { feedbackCommand } from './feedback.command.js';
import { stickersCommand } from './stickers.command.js';

const program = new Command('npm run owner --')
  .description("The network owner's tools. They take the server's settings.")
  .addCommand(checkCommand())
  .addCommand(stickersCommand())
  .addCommand(feedbackCommand());

try {
  loadEnvFile();
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof InputError ? error.message : error);
  process.exitCode = 1;
}
