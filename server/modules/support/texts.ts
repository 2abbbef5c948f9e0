import { createHash } from 'node:crypto';
import type { Reply } from '../../../core/contract';
import type { FaqItem } from '../../../core/contract/support';
import type { Language } from '../../../core/rules/languages';
import type { Deployment } from '../../context';
import { entriesOf, translator } from '../../words';

/** A version 8 UUID that is the same on every server. */
function idFromName(name: string): string {
  const hex = createHash('sha256').update(name).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export function faqIn(deployment: Deployment, language: Language): FaqItem[] {
  const t = translator(deployment, language);
  return entriesOf('faq', 'items').map((name) => ({
    id: idFromName(`${language} ${name}`),
    language,
    question: t(`faq:items.${name}.question`),
    answer: t(`faq:items.${name}.answer`),
  }));
}

export function privacyPolicyIn(deployment: Deployment, language: Language): Reply<'GET /privacy'> {
  const t = translator(deployment, language);
  const sections = entriesOf('privacy', 'sections').map((name) => ({
    heading: t(`privacy:sections.${name}.heading`),
    text: t(`privacy:sections.${name}.text`),
  }));
  return { title: t('privacy:title'), sections };
}
