import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/layout/ScreenStack';

/** Each tab gets its own copy of this stack, which starts on the screen named after the tab. */
export default function TabStack({ segment }: { segment: string }): ReactElement {
  return <ScreenStack firstScreen={segment.slice(1, -1)} />;
}
