export function streetAddress(place: {
  line1: string | null;
  line2?: string | null;
  postcode: string | null;
  city: string;
}): string {
  return [place.line1, place.line2, `${place.postcode ?? ''} ${place.city}`.trim()].filter(Boolean).join(', ');
}
