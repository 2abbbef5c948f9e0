import type { FaqItem } from '@core/contract/support';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Loaded } from '@/components/feedback/Loaded';
import { RowGroup } from '@/components/lists/RowGroup';
import { SearchField } from '@/components/forms/SearchField';
import { useFaq } from '@/queries/support';
import { searchFaq } from './faq-search';
import { Question } from './Question';

function Questions({ items }: { items: FaqItem[] }): ReactElement {
  const { t } = useTranslation();
  if (items.length === 0)
    return <EmptyState icon="search" title={t('support.noMatch')} message={t('support.noMatchHint')} />;
  return (
    <RowGroup>
      {items.map((item) => (
        <Question key={item.id} item={item} />
      ))}
    </RowGroup>
  );
}

export function Faq(): ReactElement {
  const { t } = useTranslation();
  const faq = useFaq();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={t('support.search')} value={query} onChangeText={setQuery} testID="faq-search" />
      <Loaded query={faq} skeleton={<CardsSkeleton heights={[360]} />}>
        {(items) => <Questions items={searchFaq(items, query)} />}
      </Loaded>
    </>
  );
}
