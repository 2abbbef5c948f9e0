import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { SignInFirst } from '@/domains/identity/SignInFirst';

/** A screen under Account that only a signed-in shopper can use. */
export function ShopperScreen({
  children,
  ...screen
}: {
  title: string;
  testID: string;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen {...screen}>
      <SignInFirst reason={t('account.signInReason')}>{children}</SignInFirst>
    </Screen>
  );
}
