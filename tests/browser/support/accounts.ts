import type { Page } from '@playwright/test';
import { PASSWORD } from '../../support/shop';
import { expectAccessible } from '.';

export async function fillSignUp(page: Page, email: string) {
  await page.getByTestId('sign-up-name').fill('Ann Bakker');
  await page.getByTestId('sign-up-email').fill(email);
  await page.getByTestId('sign-up-password').fill(PASSWORD);
}

export async function submitSignIn(page: Page, { email, password }) {
  await page.getByTestId('welcome-email').fill(email);
  await page.getByTestId('welcome-password').fill(password);
  await page.getByTestId('welcome-submit').click();
}

export async function signOut(page: Page) {
  await page.getByTestId('tab-account').click();
  await page.getByTestId('account-sign-out').click();
  await page.getByTestId('dialog-confirm').click();
}

export async function expectAccessibleInLightAndDark(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction((scheme) => document.documentElement.dataset.theme === scheme, colorScheme);
    await expectAccessible(page);
  }
}

/** Everything that the page's own scripts can read. */
export function storedInPage(page: Page) {
  return page.evaluate(() =>
    JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie, location.href]),
  );
}
