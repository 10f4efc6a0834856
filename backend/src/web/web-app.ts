import express, { Router, type RequestHandler, type Response } from 'express';
import { existsSync, readdirSync } from 'node:fs';
import { basename, extname, join, sep } from 'node:path';
import { CompressedFiles, ENCODINGS } from './compressed-files.js';

const PAGE = 'index.html';
const SCREEN_PATHS = ['/', '/app{/*screen}'];
/** Expo puts a hash of the content in the name of each bundle and asset. */
const CONTENT_HASH = /[.-][\da-f]{32}[.@]/;
const COMPRESSIBLE = /\.(js|css|json|svg|ttf|otf)$/;

const setHeaders = (response: Response, file: string): void => {
  response.set({
    'Cache-Control': CONTENT_HASH.test(basename(file))
      ? 'public, max-age=31536000, immutable'
      : 'no-cache',
    'Permissions-Policy': 'camera=(self), geolocation=(self), microphone=()',
  });
};

const sendCompressed = (folder: string): RequestHandler => {
  const compressed = new CompressedFiles();
  const filesByUrl = new Map(
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => CONTENT_HASH.test(name) && COMPRESSIBLE.test(name))
      .map((name) => [`/${name.replaceAll(sep, '/')}`, join(folder, name)]),
  );
  return async (request, response, next) => {
    const file = filesByUrl.get(request.path);
    const encoding = ENCODINGS.find((name) => request.acceptsEncodings(name));
    const bytes = file && encoding && (await compressed.get(file, encoding));
    response.vary('Accept-Encoding');
    if (!bytes) return next();
    setHeaders(response, file);
    response.type(extname(file)).set('Content-Encoding', encoding).send(bytes);
  };
};

/** Serves the exported web app in `folder`. Without one, the server is the API alone. */
export const serveWebApp = (folder: string): Router => {
  const router = Router();
  if (!existsSync(join(folder, PAGE))) return router;

  // Decided by name, so that an API request never waits for the disk.
  const ownNames = new Set(['', 'app', ...readdirSync(folder)]);
  router.use((request, _response, next) => {
    next(ownNames.has(request.path.split('/')[1]) ? undefined : 'router');
  });

  const sendPage: RequestHandler = (_request, response) => {
    setHeaders(response, PAGE);
    response.sendFile(PAGE, { root: folder });
  };
  for (const path of SCREEN_PATHS) router.get(path, sendPage);
  return router.get(
    '/*file',
    sendCompressed(folder),
    express.static(folder, { setHeaders, redirect: false }),
  );
};
