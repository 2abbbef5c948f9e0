import type { MarkKind } from '@core/contract/product-marks';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DOUBLE_TAP_MS } from '@/components/controls/tap-guard';
import { useAction } from '@/components/feedback/use-action';
import { setMark, useIsMarked } from '@/queries/product-marks';
import { confirm } from '@/state/dialog';
import { useProfile } from '@/state/session';
import { showToast } from '@/state/toast';

/** A favourite or a stock alert. A guest is asked to sign in, and the mark is set when they come back. */
export function useMark(kind: MarkKind, productId: string): { marked: boolean; toggle: () => void; busy: boolean } {
  const { t } = useTranslation();
  const signedIn = useProfile() !== null;
  const focused = useIsFocused();
  const marked = useIsMarked(kind, productId);
  const leftToSignIn = useRef(false);
  const toggledAt = useRef(0);
  const { run, busy } = useAction(async (wanted: boolean) => {
    await setMark(kind, productId, wanted);
    if (kind === 'favourite') showToast(t(wanted ? 'product.favourite.saved' : 'product.favourite.removed'));
  });

  useEffect(() => {
    if (!focused) return;
    if (leftToSignIn.current && signedIn) run(true);
    leftToSignIn.current = false;
  }, [focused, signedIn, run]);

  async function offerSignIn(): Promise<void> {
    const question = {
      title: t('errors.signInFirst'),
      message: t(`product.${kind}.signIn`),
      confirmLabel: t('errors.signIn'),
    };
    leftToSignIn.current = await confirm(question);
    if (leftToSignIn.current) router.push('/welcome');
  }

  function toggle(): void {
    if (!signedIn) return void offerSignIn();
    // The second tap of a double tap would undo the first.
    if (Date.now() - toggledAt.current < DOUBLE_TAP_MS) return;
    toggledAt.current = Date.now();
    run(!marked);
  }

  return { marked, busy, toggle };
}
