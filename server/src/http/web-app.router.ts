import compression from 'compression';
import { Router, static as serveStatic } from 'express';
import { extname, join } from 'node:path';

export const WEB_APP_PATH = '/app';

/** Expo puts a content hash in the name of every file in these directories. */
const IMMUTABLE_DIRECTORIES = ['_expo/static', 'assets'];

/** Serves the web build in `webDirectory`. A path without an extension is a screen and gets index.html. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect(`${WEB_APP_PATH}/`));
  router.use(WEB_APP_PATH, compression());
  for (const directory of IMMUTABLE_DIRECTORIES) {
    router.use(
      `${WEB_APP_PATH}/${directory}`,
      serveStatic(join(webDirectory, directory), { immutable: true, maxAge: '1y' }),
    );
  }
  router.use(WEB_APP_PATH, serveStatic(webDirectory));
  router.get(`${WEB_APP_PATH}/*screen`, (request, response, next) => {
    if (extname(request.path) === '') {
      response.sendFile('index.html', { root: webDirectory });
    } else {
      next();
    }
  });
  return router;
}
