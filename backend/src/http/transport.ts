import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { ApiError } from '../common/api-error.js';
import type { Clock } from '../common/clock.js';
import { HEALTH_PATH } from '../health/health.controller.js';

const SELF = "'self'";
const NONE = "'none'";

/** HSTS and the rest, with a policy that lets the web app reach its own origin only. */
export const securityHeaders = (): RequestHandler =>
  helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // React Native for Web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    xFrameOptions: { action: 'deny' },
  });

/** The app counts down on `Date`, and no cache may keep what a rider looked up. */
export const freshAnswers =
  (clock: Clock): RequestHandler =>
  (_request, response, next) => {
    response.setHeader('Date', new Date(clock.now()).toUTCString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  };

/** Refuses, since a redirect would hide that a client sends its data in the clear. */
export const requireHttps: RequestHandler = (request, _response, next) => {
  if (!request.secure && request.path !== HEALTH_PATH) {
    throw new ApiError(
      'https_required',
      'This server answers over https only.',
    );
  }
  next();
};
