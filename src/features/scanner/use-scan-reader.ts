import type { Product } from '@core/contract/catalogue';
import { readScannedCode } from '@core/rules/scanned-code';
import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/components/feedback/use-error-text';
import { playHaptic } from '@/platform/haptics';
import { lookUpProducts } from '@/queries/products';
import { useCartStoreId } from '@/state/cart';

type Outcome = { open: Href } | { choices: Product[] } | { problem: string };

interface ScanReader {
  read: (text: string, source: 'camera' | 'keyboard') => void;
  busy: boolean;
  /** The same barcode at several stores. */
  choices?: Product[];
  problem?: { text: string; source: 'camera' | 'keyboard' };
}

/** A camera reports a code many times a second. It counts as new once it has been out of sight this long. */
const OUT_OF_SIGHT_MS = 2000;

export function useScanReader(): ScanReader {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const cartStoreId = useCartStoreId();
  const [shown, setShown] = useState<Omit<ScanReader, 'read'>>({ busy: false });
  const listening = useRef(false);
  const focused = useRef(false);
  const lastSeen = useRef({ text: '', at: 0 });

  useFocusEffect(
    useCallback(() => {
      focused.current = listening.current = true;
      lastSeen.current = { text: '', at: 0 };
      return () => {
        focused.current = listening.current = false;
      };
    }, []),
  );

  async function outcomeOf(text: string): Promise<Outcome> {
    const scanned = readScannedCode(text);
    if (scanned.kind === 'unknown') return { problem: t('errors.refusal.code_unknown') };
    if (scanned.kind === 'wrong_check_digit') return { problem: t('errors.refusal.barcode_check_digit') };
    if (scanned.kind === 'payment') return { open: `/qr-pay?request=${scanned.reference}` };
    if (scanned.kind === 'product') return { open: `/product/${scanned.productId}` };
    const choices = await lookUpProducts(text.trim(), cartStoreId);
    if (!choices[0]) return { problem: t('shop.scanner.notSold') };
    return choices.length === 1 ? { open: `/product/${choices[0].id}` } : { choices };
  }

  async function follow(text: string, source: 'camera' | 'keyboard'): Promise<void> {
    listening.current = false;
    setShown({ busy: true });
    const outcome = await outcomeOf(text).catch((error): Outcome => ({ problem: errorText(error) }));
    setShown({
      busy: false,
      ...('choices' in outcome && outcome),
      ...('problem' in outcome && { problem: { text: outcome.problem, source } }),
    });
    if (!focused.current) return;
    playHaptic('problem' in outcome ? 'caution' : 'good');
    if ('open' in outcome) router.push(outcome.open);
    else listening.current = true;
  }

  function read(text: string, source: 'camera' | 'keyboard'): void {
    if (source === 'camera') {
      const repeated = text === lastSeen.current.text && Date.now() - lastSeen.current.at < OUT_OF_SIGHT_MS;
      if (repeated || listening.current) lastSeen.current = { text, at: Date.now() };
      if (repeated) return;
    }
    if (listening.current) void follow(text, source);
  }

  return { read, ...shown };
}
