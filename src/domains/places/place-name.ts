import type { Place } from '@core/contract/catalogue';

export function placeName({ postcode, name }: Place): string {
  return postcode && postcode !== name ? `${postcode} ${name}` : name;
}
