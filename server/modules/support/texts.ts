import { NIL, v5 as nameBasedUuid } from 'uuid';
import type { Reply } from '../../../core/contract';
import type { DocumentName } from '../../../core/contract/server-info';
import type { FaqItem } from '../../../core/contract/support';
import type { Language } from '../../../core/rules/languages';
import type { Deployment } from '../../context';
import { entriesOf, translator } from '../../text/translate';

export function faqIn(deployment: Deployment, language: Language): FaqItem[] {
  const t = translator(deployment, language);
  return entriesOf('faq', 'items').map((name) => ({
    id: nameBasedUuid(`${language} ${name}`, NIL),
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

/** The documents that the operator has given. */
export function documentsOf({ documents }: Deployment): DocumentName[] {
  return (['terms', 'legal'] as const).filter((name) => documents?.[name]);
}
