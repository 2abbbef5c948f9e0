import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { StoreOffer } from '@/components/StoreOffer';
import { joinFacts } from '@/utils/join-facts';
import { CameraPanel } from './CameraPanel';
import { useCodeReader } from './use-code-reader';

const CODE_MAX_LENGTH = 500;

export function Scanner(): ReactElement {
  const { t } = useTranslation();
  const { read, busy, choices, problem } = useCodeReader();
  const [typed, setTyped] = useState('');
  const submit = (): void => read(typed, 'keyboard');

  return (
    <>
      {choices && (
        <RowGroup heading={t('shop.scanner.chooseStore')} testID="scanner-choices">
          {choices.map((product) => (
            <StoreOffer key={product.id} offer={product} detail={joinFacts(product.name, product.unit)} />
          ))}
        </RowGroup>
      )}
      <CameraPanel onScan={(code) => read(code, 'camera')} />
      {problem?.source === 'camera' && <Notice tone="caution" message={problem.text} testID="scanner-problem" />}
      <Card>
        <Field
          label={t('shop.scanner.manual')}
          hint={t('shop.scanner.manualHint')}
          error={problem?.source === 'keyboard' ? problem.text : undefined}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          inputMode="numeric"
          enterKeyHint="search"
          autoCorrect={false}
          maxLength={CODE_MAX_LENGTH}
          leftToRight
          testID="scanner-code"
        />
        <Button
          variant="outlined"
          size="medium"
          label={t('shop.scanner.find')}
          busy={busy}
          onPress={submit}
          testID="scanner-find"
        />
      </Card>
    </>
  );
}
