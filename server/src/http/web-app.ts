import { basename, extname } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../refusal';
import type { Api } from './api';
import { sendProblem } from './problems';

const MAPBOX = 'https://api.mapbox.com';
// Not the icon font: the build cuts it down after it is named.
const NAMED_BY_CONTENT = /-[0-9a-f]{32}\.js/;
const FOR_EVER = 'public, max-age=31536000, immutable';

/** Hosts the web build under `/app/`. Every path without an extension is a screen of the app. */
export async function serveWebApp(api: Api, root: string): Promise<void> {
  const sentry = process.env.EXPO_PUBLIC_SENTRY_DSN;
  const mapbox = process.env.EXPO_PUBLIC_MAPBOX_TOKEN ? [MAPBOX] : [];
  const outside = [...mapbox, ...(sentry ? [new URL(sentry).origin] : [])];
  api.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  await api.register(
    async (web) => {
      await web.register(helmet, {
        strictTransportSecurity: false,
        contentSecurityPolicy: {
          useDefaults: false,
          directives: {
            defaultSrc: ["'self'"],
            scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
            // React Native for Web writes its styles into the page at run time.
            styleSrc: ["'self'", "'unsafe-inline'", ...mapbox],
            imgSrc: ["'self'", 'blob:', 'data:'],
            fontSrc: ["'self'", 'blob:', 'data:'],
            connectSrc: ["'self'", 'blob:', 'data:', ...outside],
            objectSrc: ["'none'"],
            baseUri: ["'none'"],
            formAction: ["'none'"],
            frameAncestors: ["'none'"],
          },
        },
      });
      await web.register(fastifyStatic, {
        root,
        preCompressed: true,
        schemaHide: true,
        setHeaders(reply, path) {
          if (NAMED_BY_CONTENT.test(basename(path))) void reply.header('cache-control', FOR_EVER);
        },
      });
      web.setNotFoundHandler((request, reply) => {
        const isScreen = request.method === 'GET' && !extname(request.url.split('?')[0] ?? '');
        if (request.url === '/app') void reply.redirect('/app/');
        else if (isScreen) void reply.sendFile('index.html');
        else sendProblem(new Refusal('not_found', 'No such file'), request, reply);
      });
    },
    { prefix: '/app' },
  );
}
