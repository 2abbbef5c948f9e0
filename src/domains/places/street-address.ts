export function streetAddress(place: { line1: string | null; postcode: string; city: string }): string {
  return [place.line1, `${place.postcode} ${place.city}`].filter(Boolean).join(', ');
}
