import { ConsoleLogger } from '@nestjs/common';
import { Clock } from './common/clock.js';
import { InputError } from './common/errors.js';
import { loadEnvFile } from './config/env-file.js';
import { WEB_APP_FOLDER } from './config/project-files.js';
import { readSettings } from './config/settings.js';
import { startServer } from './start-server.js';

const logger = new ConsoleLogger({
  prefix: 'Badator',
  colors: Boolean(process.stdout.isTTY),
});

try {
  loadEnvFile();
  const app = await startServer({
    settings: readSettings(process.env),
    clock: new Clock(),
    logger,
    webAppFolder: WEB_APP_FOLDER,
  });
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  logger.log(`Listening on ${await app.getUrl()}`, 'Server');
} catch (error) {
  console.error('The server cannot start.');
  console.error(error instanceof InputError ? error.message : error);
  process.exit(1);
}
