import type { LoggerService, Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module.js';
import type { Clock } from './common/clock.js';
import { InputError, reasonOf } from './common/errors.js';
import { ConfigModule } from './config/config.module.js';
import { readOwnerFile } from './config/owner-file.js';
import { listOf } from './config/setting-rules.js';
import type { Settings } from './config/settings.js';
import { readCertificate } from './http/certificate.js';
import { serveOpenApi } from './http/openapi.js';
import { readJsonBody } from './http/request-input.js';
import { logRequest } from './http/request-log.js';
import { ServerAdapter } from './http/server-adapter.js';
import {
  freshAnswers,
  requireHttps,
  securityHeaders,
} from './http/transport.js';
import { serveWebApp } from './web/web-app.js';

export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  logger: LoggerService;
  webAppFolder: string;
  /** Modules to run beside those of `AppModule`. */
  imports?: Type[];
}

const createApp = async ({
  settings,
  clock,
  logger,
  webAppFolder,
  imports = [],
}: ServerOptions): Promise<NestExpressApplication> => {
  const owner = await readOwnerFile(settings.OWNER_FILE);
  const certificate = await readCertificate(settings);
  const app = await NestFactory.create<NestExpressApplication>(
    {
      module: AppModule,
      imports: [ConfigModule.forRoot({ settings, owner, clock }), ...imports],
    },
    new ServerAdapter(),
    {
      httpsOptions: certificate?.context,
      bodyParser: false,
      abortOnError: false,
      logger: false,
    },
  );
  app.useLogger(logger);
  app.set('trust proxy', listOf(settings.TRUST_PROXY ?? ''));
  // No answer of the API may be cached, so hashing each one would be wasted.
  app.disable('etag');
  app.use(
    logRequest,
    securityHeaders(),
    freshAnswers(clock),
    requireHttps,
    serveWebApp(webAppFolder),
    readJsonBody(),
  );
  serveOpenApi(app);
  return app;
};

/** Resolves once the timetable is loaded and the server listens. */
export const startServer = async (
  options: ServerOptions,
): Promise<NestExpressApplication> => {
  const { HOST, PORT } = options.settings;
  const app = await createApp(options);
  try {
    await app.init();
    await app.listen(PORT, HOST).catch((error: unknown) => {
      throw new InputError(`HOST and PORT cannot be used: ${reasonOf(error)}`);
    });
    return app;
  } catch (error) {
    await app.close();
    throw error;
  }
};
