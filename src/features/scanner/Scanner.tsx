import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Field } from '@/components/forms/Field';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { CameraPanel } from './CameraPanel';
import { StoreChoices } from './StoreChoices';
import { useScanReader } from './use-scan-reader';

const TYPED_MAX_LENGTH = 500;

export function Scanner(): ReactElement {
  const { t } = useTranslation();
  const { read, busy, choices, problem } = useScanReader();
  const [typed, setTyped] = useState('');
  const submit = (): void => read(typed, 'keyboard');
  const scroller = useRef<ScrollView>(null);

  useEffect(() => {
    if (!choices) return;
    Keyboard.dismiss();
    scroller.current?.scrollTo({ y: 0 });
  }, [choices]);

  return (
    <Screen title={t('shop.scanner.title')} scrollRef={scroller} testID="scanner-screen">
      {choices && <StoreChoices products={choices} />}
      <CameraPanel onScan={(text) => read(text, 'camera')} />
      {problem?.source === 'camera' && <Notice tone="caution" message={problem.text} testID="scanner-problem" />}
      <Card>
        <Field
          label={t('shop.scanner.manual')}
          hint={t('shop.scanner.manualHint')}
          error={problem?.source === 'keyboard' ? problem.text : undefined}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          autoCapitalize="characters"
          enterKeyHint="search"
          autoCorrect={false}
          maxLength={TYPED_MAX_LENGTH}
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
    </Screen>
  );
}
