import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TopUp } from '@/features/wallet/TopUp';

export default function TopUpScreen(): ReactElement {
  const { amount, by } = useLocalSearchParams();
  return <TopUp wanted={amount?.toString()} firstSource={by?.toString()} />;
}
