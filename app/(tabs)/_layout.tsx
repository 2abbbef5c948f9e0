import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { FailedReads } from '@/features/frame/FailedReads';
import { TabBar, TABS } from '@/features/frame/TabBar';
import { useWelcomeWhenSignedOut } from '@/features/auth/auth-boundary';

export default function TabsLayout(): ReactElement {
  useWelcomeWhenSignedOut();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <FailedReads />
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={`(${name})`} />
      ))}
    </Tabs>
  );
}
