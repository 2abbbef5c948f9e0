import type { SignedInDevice } from '@core/contract/accounts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/content/Tag';
import { Text } from '@/components/content/Text';
import { Button } from '@/components/controls/Button';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { useAction } from '@/components/feedback/use-action';
import { Card } from '@/components/layout/Card';
import { useFormat } from '@/domains/formats/use-format';
import { signOutElsewhere, useSignedInDevices } from '@/queries/sign-ins';
import { confirm } from '@/state/dialog';
import { showToast } from '@/state/toast';
import { spacing } from '@/theme';

/** For one device or, without an id, for all others. */
function SignOutButton({ id, question }: { id?: string; question: string }): ReactElement {
  const { t } = useTranslation();
  const signOut = useAction(() => signOutElsewhere(id).then(() => showToast(t('account.devices.done'))));

  async function ask(): Promise<void> {
    const message = t('account.devices.warning');
    if (await confirm({ title: question, message, confirmLabel: t('account.signOut') })) signOut.run();
  }

  return (
    <Button
      variant="outlined"
      size={id ? 'small' : undefined}
      label={t(id ? 'account.signOut' : 'account.devices.signOutOthers')}
      onPress={() => void ask()}
      busy={signOut.busy}
      testID={id ? 'device-sign-out' : 'devices-sign-out-others'}
    />
  );
}

function DeviceCard({ id, device, createdAt, lastUsedAt, current }: SignedInDevice): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = device || t('account.devices.unknown');
  return (
    <Card testID="device">
      <View style={styles.top}>
        <Text heading={2} variant="heading" style={styles.name}>
          {name}
        </Text>
        {current ? (
          <Tag tone="finished" label={t('account.devices.current')} />
        ) : (
          <SignOutButton id={id} question={t('account.devices.askOne', { device: name })} />
        )}
      </View>
      <View>
        {!current && <Text variant="secondary">{t('account.devices.lastUsed', { age: format.age(lastUsedAt) })}</Text>}
        <Text variant="secondary" tone="muted">
          {t('account.devices.since', { date: format.dateTime(createdAt) })}
        </Text>
      </View>
    </Card>
  );
}

export function SignedInDevices(): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useSignedInDevices()} skeleton={<CardsSkeleton heights={[88, 112]} />}>
      {(devices) => (
        <>
          <Text tone="muted">{t(devices.length > 1 ? 'account.devices.lead' : 'account.devices.onlyThis')}</Text>
          {devices.map((device) => (
            <DeviceCard key={device.id} {...device} />
          ))}
          {devices.length > 1 && <SignOutButton question={t('account.devices.askOthers')} />}
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
