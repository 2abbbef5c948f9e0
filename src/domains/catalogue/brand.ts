import type { Product } from '@core/contract/catalogue';

/** The brand, unless the name says it already, as the names in price lists often do. */
export function brandBesideName({ name, brand }: Product): string | undefined {
  return brand && !` ${name} `.toLowerCase().includes(` ${brand.toLowerCase()} `) ? brand : undefined;
}
