import type { Page } from '@playwright/test';

/**
 * Makes each later request to the preview's SQLite worker hang or fail, until the page reloads.
 * Screens that open afterwards show their loading or error state.
 */
export function injectDatabaseFault(page: Page, fault: 'hang' | 'fail'): Promise<void> {
  return page.evaluate((shouldFail) => {
    Worker.prototype.postMessage = () => {
      if (shouldFail) throw new Error('Injected database fault');
    };
  }, fault === 'fail');
}
