/* eslint-env serviceworker */
// Serves the preview's file system from Cache Storage, so that an <img> can load a file's URI.

self.addEventListener('activate', event => event.waitUntil(clients.claim()));

self.addEventListener('fetch', event => {
  if (new URL(event.request.url).pathname.startsWith('/device/')) {
    event.respondWith(
      caches
        .match(event.request.url)
        .then(response => response ?? new Response(null, { status: 404 })),
    );
  }
});
