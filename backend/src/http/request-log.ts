import { Logger } from '@nestjs/common';
import type { RequestHandler } from 'express';

const logger = new Logger('Request');

/** Logs the route's template, never the URL: that may hold a stop code or a search. */
export const logRequest: RequestHandler = (request, response, next) => {
  const start = performance.now();
  response.on('finish', () => {
    const template: string = request.route?.path ?? '-';
    const duration = (performance.now() - start).toFixed(1);
    logger.log(
      `${request.method} ${template} ${response.statusCode} ${duration} ms`,
    );
  });
  next();
};
