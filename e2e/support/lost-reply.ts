import type { Phone } from './phone';

/** The next POST to `path` reaches the server, but its reply never reaches the phone. */
export async function loseNextReply(phone: Phone, path: string) {
  let lost = false;
  await phone.context.route(`${phone.serverUrl}${path}`, async (route) => {
    if (lost || route.request().method() !== 'POST') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}
