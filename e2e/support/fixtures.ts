import { test as base, expect, type Page } from '@playwright/test';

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
      for (const event of ['pageerror', 'console', 'request']) {
        page.removeAllListeners(event);
      }
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

/**
 * Keeps one page per worker, for tests that load a scenario: its data is in
 * memory, so the load resets it. A new browser window costs more than the test.
 */
export const scenarioTest = test.extend<object, { workerPage: Page }>({
  workerPage: [
    async ({ browser }, runWorker, { project }) => {
      const { baseURL, reducedMotion, actionTimeout = 0 } = project.use;
      const page = await browser.newPage({ baseURL, reducedMotion });
      page.setDefaultTimeout(actionTimeout);
      await runWorker(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
  page: ({ workerPage }, runTest) => runTest(workerPage),
});

export { expect };
