import { useDirection } from '@/i18n/use-language';

/** Keeps a piece of text in its own order within an Arabic line, where "400 g" would show as "g 400". */
export function useOwnDirection(): (text: string) => string {
  const mirrored = useDirection() === 'rtl';
  // A browser takes a line's direction from its first letter, even an isolated one, so a right-to-left mark leads.
  return (text) => (mirrored && text ? `\u200f\u2068${text}\u2069` : text);
}
