import { test as base, expect } from '@playwright/test';

/** Every test also fails on an uncaught error, a console error or a request that leaves the preview server. */
export const test = base.extend<{ violationCheck: void }>({
  violationCheck: [
    async ({ page, baseURL }, runTest) => {
      const violations: string[] = [];
      page.on('pageerror', error => violations.push(String(error.stack)));
      page.on('console', message => {
        if (message.type() === 'error') {
          violations.push(`console.error: ${message.text()}`);
        }
      });
      page.on('request', request => {
        const isPreviewFile =
          request.url().startsWith(`${baseURL}/`) &&
          (request.url().endsWith('.wasm') ||
            !['fetch', 'xhr', 'ping'].includes(request.resourceType()));
        if (!isPreviewFile) {
          violations.push(`Network request: ${request.url()}`);
        }
      });
      await runTest();
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
