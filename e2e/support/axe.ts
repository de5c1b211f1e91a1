import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Retries, because a colour in mid-transition can fail the contrast rule. */
export async function expectAccessible(page: Page): Promise<void> {
  async function findings() {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  }
  await expect.poll(findings, { message: 'axe findings', timeout: 30_000 }).toEqual([]);
}
