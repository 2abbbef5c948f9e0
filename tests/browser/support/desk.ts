import { expect, type Page } from '@playwright/test';

/** What a member of staff does on a desk page. */
export function deskHands(page: Page) {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  return {
    press,
    follow: (name: string) => page.getByRole('link', { name, exact: true }).click(),
    async fill(fields: Record<string, string>) {
      for (const [label, text] of Object.entries(fields)) await page.getByLabel(label, { exact: true }).fill(text);
    },
    /** A keyboard-style scanner types into whatever has the focus, and ends with Enter. */
    async scan(code: string) {
      await page.waitForLoadState();
      await page.keyboard.type(`${code}\n`);
    },
    async confirm(step: string, answer: string) {
      await page.locator('summary', { hasText: step }).click();
      await press(answer);
    },
    expectNotice: (text: string) => expect(page.getByRole('status')).toContainText(text),
    expectFact: (label: string, text: string) =>
      expect(page.locator('dl > div', { has: page.getByText(label, { exact: true }) }).first()).toContainText(text),
  };
}
