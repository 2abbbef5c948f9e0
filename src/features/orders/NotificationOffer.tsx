import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/content/Text';
import { askForNotifications, readNotificationAccess } from '@/platform/notifications';

const ANSWERED = 'notifications-offered';

async function shouldOffer(): Promise<boolean> {
  return (await readNotificationAccess()) === 'askable' && (await AsyncStorage.getItem(ANSWERED)) === null;
}

/** Explains notifications before the system asks for permission. It shows on an order until the shopper has answered. */
export function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const [offered, setOffered] = useState(false);
  useEffect(() => {
    void shouldOffer().then(setOffered);
  }, []);
  if (!offered) return null;

  function answer(wanted: boolean): void {
    setOffered(false);
    void AsyncStorage.setItem(ANSWERED, 'yes');
    if (wanted) void askForNotifications(t('orders.notifications.channel'));
  }

  return (
    <Card testID="notification-offer">
      <Text heading={2} variant="heading">
        {t('orders.notifications.title')}
      </Text>
      <Text tone="muted">{t('orders.notifications.reason')}</Text>
      <Button
        size="medium"
        icon="notifications-outline"
        label={t('orders.notifications.allow')}
        onPress={() => answer(true)}
      />
      <Button variant="text" label={t('orders.notifications.later')} onPress={() => answer(false)} />
    </Card>
  );
}
