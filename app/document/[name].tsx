import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { OperatorDocument } from '@/features/support/OperatorDocument';

export default function DocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const name = useLocalSearchParams().name === 'legal' ? 'legal' : 'terms';
  return (
    <Screen title={t(`account.documents.${name}`)} testID="document-screen">
      <OperatorDocument name={name} />
    </Screen>
  );
}
