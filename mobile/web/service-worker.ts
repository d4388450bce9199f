// Keeps the web build on the device, so that it starts without signal. It never touches the API.

/** Filled in by the build. */
declare const BUILD: { id: string; files: string[]; onDemand: string[] };

interface LifecycleEvent {
  waitUntil(work: Promise<unknown>): void;
}
interface RequestEvent {
  request: Request;
  respondWith(response: Promise<Response>): void;
}
declare const self: {
  location: Location;
  clients: { claim(): Promise<void> };
  skipWaiting(): Promise<void>;
  addEventListener(type: 'install' | 'activate', listener: (event: LifecycleEvent) => void): void;
  addEventListener(type: 'fetch', listener: (event: RequestEvent) => void): void;
};

const cacheName = `genba-${BUILD.id}`;
const appRoot = new URL('./', self.location.href).href;

async function install(): Promise<void> {
  await (await caches.open(cacheName)).addAll(BUILD.files);
  await self.skipWaiting();
}

async function activate(): Promise<void> {
  const earlier = (await caches.keys()).filter((name) => name !== cacheName);
  // The build before this one stays, for a page that is still running it.
  await Promise.all(earlier.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function fetchAndKeep(request: Request): Promise<Response> {
  const response = await fetch(request);
  const [path = ''] = request.url.slice(appRoot.length).split('?');
  if (response.ok && BUILD.onDemand.includes(path)) {
    const cache = await caches.open(cacheName);
    await cache.put(request, response.clone()).catch(() => {});
  }
  return response;
}

async function answer(request: Request): Promise<Response> {
  const wanted = request.mode === 'navigate' ? `${appRoot}index.html` : request;
  const options = { ignoreSearch: true, ignoreVary: true };
  return (
    (await caches.match(wanted, { ...options, cacheName })) ??
    (await caches.match(wanted, options)) ??
    fetchAndKeep(request)
  );
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(appRoot)) event.respondWith(answer(event.request));
});

export {};
