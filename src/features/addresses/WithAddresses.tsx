import type { Address } from '@core/contract/addresses';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/Card';
import { Loaded } from '@/components/feedback/Loaded';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { useAddresses } from '@/queries/addresses';

/** Asks a guest to sign in, and shows loading and failure, until the shopper's addresses are there. */
export function WithAddresses({ children }: { children: (addresses: Address[]) => ReactNode }): ReactElement {
  const { t } = useTranslation();
  const addresses = useAddresses();
  const skeleton = (
    <SkeletonGroup>
      <Card>
        <Skeleton width="35%" />
        <Skeleton width="70%" />
        <Skeleton width="55%" />
      </Card>
    </SkeletonGroup>
  );
  return (
    <SignInFirst reason={t('addresses.signIn')}>
      <Loaded query={addresses} skeleton={skeleton}>
        {children}
      </Loaded>
    </SignInFirst>
  );
}
