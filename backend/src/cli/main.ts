import { Command } from 'commander';
import { InputError } from '../common/errors.js';
import { loadEnvFile } from '../config/env-file.js';

const program = new Command('npm run owner --').description(
  "The network owner's tools. They take the server's settings.",
);

try {
  loadEnvFile();
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof InputError ? error.message : error);
  process.exitCode = 1;
}
