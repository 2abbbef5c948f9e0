import type { Funding } from '@core/contract/wallet';
import { TOP_UP_MAX_CENTS, TOP_UP_MIN_CENTS } from '@core/rules/limits';
import { formatCents } from '@core/rules/money';
import { inGroupsOfFour } from '@core/rules/wallet-reference';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QrPicture } from '@/components/content/QrPicture';
import { Text } from '@/components/content/Text';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { useFormat } from '@/domains/formats/use-format';
import { showToast } from '@/state/toast';

function CopyRow({
  name,
  text,
  grouped,
}: {
  name: 'holder' | 'iban' | 'reference';
  text: string;
  grouped?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  async function copy(): Promise<void> {
    if (await setStringAsync(text).catch(() => false)) showToast(t('wallet.transfer.copied'));
    else showToast(t('wallet.transfer.notCopied'), 'danger');
  }
  return (
    <Row
      // Marked left-to-right, so that the groups keep their order in Arabic.
      label={grouped ? `\u2066${inGroupsOfFour(text)}\u2069` : text}
      detail={t(`wallet.transfer.${name}`)}
      trailing={
        <IconButton
          variant="quiet"
          icon="copy-outline"
          label={t(`wallet.transfer.copy.${name}`)}
          onPress={() => void copy()}
          testID={`transfer-copy-${name}`}
        />
      }
      testID={`transfer-${name}`}
    />
  );
}

export function ByTransfer({ holder = '', iban = '', reference, qr }: Funding): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const range = { min: money(formatCents(TOP_UP_MIN_CENTS)), max: money(formatCents(TOP_UP_MAX_CENTS)) };
  return (
    <>
      <Text tone="muted">{t('wallet.transfer.lead', range)}</Text>
      <RowGroup>
        <CopyRow name="holder" text={holder} />
        <CopyRow name="iban" text={iban} grouped />
        <CopyRow name="reference" text={reference} grouped />
      </RowGroup>
      <Notice icon="time" message={t('wallet.transfer.delay')} />
      {qr ? (
        <Card>
          <QrPicture text={qr} label={t('wallet.transfer.qr')} testID="transfer-qr" />
          <Text tone="muted" align="center">
            {t('wallet.transfer.qrLead')}
          </Text>
        </Card>
      ) : null}
    </>
  );
}

export function AtTheTill({ reference }: Pick<Funding, 'reference'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <QrPicture text={reference} caption={inGroupsOfFour(reference)} label={t('wallet.till.qr')} testID="till-qr" />
      <Text tone="muted" align="center">
        {t('wallet.till.lead')}
      </Text>
    </Card>
  );
}
