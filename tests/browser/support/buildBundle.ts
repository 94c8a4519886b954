import type { FullConfig } from '@playwright/test';

/** Requests the bundle once, so that Metro's first build does not count against a test's timeout. */
export default async function buildBundle(config: FullConfig) {
  const baseUrl = config.projects[0].use.baseURL;
  const html = await (await fetch(baseUrl)).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)[1].replaceAll('&amp;', '&');
  const response = await fetch(new URL(bundlePath, baseUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro responded ${response.status}: ${body}`);
}
