import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { TabBar, TABS } from '@/components/TabBar';
import { useWelcomeWhenSignedOut } from '@/features/auth/use-auth-boundary';

/** The web loads each screen on demand. These two come ahead, so that a tap on a card never waits for the network. */
function fetchCatalogueScreens(): void {
  if (Platform.OS !== 'web') return;
  void Promise.allSettled([
    import('./(shop,search,cart,orders,account)/store/[id]'),
    import('./(shop,search,cart,orders,account)/product/[id]'),
  ]);
}

export default function TabsLayout(): ReactElement {
  useWelcomeWhenSignedOut();
  useEffect(fetchCatalogueScreens, []);
  return (
    <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={`(${name})`} />
      ))}
    </Tabs>
  );
}
