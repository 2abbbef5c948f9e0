import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/ScreenStack';

export default function AuthStack(): ReactElement {
  return <ScreenStack />;
}
