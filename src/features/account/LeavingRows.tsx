import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { hasUnsyncedCart } from '@/state/cart';
import { confirm } from '@/state/dialog';
import { endSession } from '@/state/session';
import { spacing } from '@/theme';

export function LeavingRows(): ReactElement {
  const { t } = useTranslation();

  async function signOut(): Promise<void> {
    const losesCart = hasUnsyncedCart();
    const question = {
      title: t('account.signOutTitle'),
      message: t(losesCart ? 'account.signOutLosesCart' : 'account.signOutMessage'),
      destructive: losesCart,
      confirmLabel: t('account.signOut'),
    };
    if (await confirm(question)) await endSession('signedOut');
  }

  return (
    <View style={styles.apart}>
      <RowGroup>
        <Row
          icon="log-out-outline"
          label={t('account.signOut')}
          onPress={() => void signOut()}
          testID="account-sign-out"
        />
        <Row
          danger
          icon="trash-outline"
          label={t('deletion.title')}
          onPress={() => router.push('/account-deletion')}
          testID="account-delete"
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: spacing.md } });
