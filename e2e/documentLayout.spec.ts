import { buildCrowdedDocuments, LONG_FULL_NAME, PLAN_ENDING } from './support/crowdedYear';
import { printDocument, readPdfPages } from './support/documents';
import { expect, test } from './support/fixtures';

for (const paper of ['a4', 'letter'] as const) {
  test(`a crowded card fits one ${paper} page with nothing cut`, async ({ family, page }) => {
    const { card } = await buildCrowdedDocuments(family);

    const pages = readPdfPages(await printDocument(page, card, paper));

    expect(pages).toHaveLength(1);
    expect(pages[0]).toContain(PLAN_ENDING);
    expect(pages[0]?.replace(/ /g, '')).toContain(LONG_FULL_NAME.replace(/ /g, ''));
  });

  test(`a crowded year fits three ${paper} pages, and its medicines one`, async ({
    family,
    page,
  }) => {
    const { report, medicines } = await buildCrowdedDocuments(family);

    const reportPages = readPdfPages(await printDocument(page, report, paper));
    const medicinesPages = readPdfPages(await printDocument(page, medicines, paper));

    expect([reportPages.length, medicinesPages.length]).toEqual([3, 1]);
  });
}
