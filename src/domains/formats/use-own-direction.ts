import { useDirection } from '@/i18n/use-language';

/** Keeps a piece of text in its own order within an Arabic line, where "400 g" would show as "g 400". */
export function useOwnDirection(): (text: string) => string {
  const mirrored = useDirection() === 'rtl';
  return (text) => (mirrored && text ? `\u2068${text}\u2069` : text);
}
