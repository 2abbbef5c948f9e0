import { create } from 'zustand';
import { showLanguage } from '@/i18n';
import { loadFonts } from '@/platform/fonts';
import { openingPath } from '@/platform/opening-link';
import { restoreSavedCache, saveCacheFromNowOn } from '@/queries/client';
import { fetchAhead } from '@/queries/fetch-ahead';
import { useCheckoutChoices } from '@/state/checkout-choices';
import { usePreferences } from '@/state/preferences';
import { restoreSession } from '@/state/session';

async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
  await showLanguage(usePreferences.getState().language);
}

/** True once the first screen can be drawn for the right shopper, in their theme and language. */
export const useHasStarted = create(() => false);

export const whenStarted = Promise.allSettled([
  fetchAhead(openingPath),
  loadFonts(),
  loadPreferences(),
  restoreSession(),
  restoreSavedCache(),
  useCheckoutChoices.persist.rehydrate(),
]).then(() => {
  saveCacheFromNowOn();
  useHasStarted.setState(true);
});
