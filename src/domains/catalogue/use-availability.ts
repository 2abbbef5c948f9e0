import type { Product } from '@core/contract/catalogue';
import { availabilityOf } from '@core/rules/availability';
import { useTranslation } from 'react-i18next';
import type { TagTone, Tone } from '@/theme';

const LOOKS = {
  inStock: { tone: 'good', tagTone: 'finished' },
  low: { tone: 'caution', tagTone: 'pending' },
  soldOut: { tone: 'danger', tagTone: 'failed' },
  noLongerSold: { tone: 'danger', tagTone: 'failed' },
} as const;

/** Availability in words, with the colour that goes with them. */
export function useAvailability(product: Pick<Product, 'stock' | 'active'>): {
  text: string;
  tone: Tone;
  tagTone: TagTone;
} {
  const { t } = useTranslation();
  const availability = availabilityOf(product);
  return { text: t(`product.availability.${availability}`, { count: product.stock }), ...LOOKS[availability] };
}
