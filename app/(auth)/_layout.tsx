import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/layout/ScreenStack';
import { useLeaveWhenSignedIn } from '@/features/auth/auth-boundary';

export default function AuthLayout(): ReactElement {
  useLeaveWhenSignedIn();
  return <ScreenStack />;
}
