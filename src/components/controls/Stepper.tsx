import { normaliseDigits } from '@core/rules/digits';
import { STOCK_MAX } from '@core/rules/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { useFont } from '@/components/content/use-font';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, sizes } from '@/theme';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  /** Called when a typed number was cut down to max, so that the shopper can be told why. */
  onOverMax?: () => void;
  disabled?: boolean;
  testID?: string;
}

const MAX_DIGITS = String(STOCK_MAX).length;
const DIGIT_WIDTH = 11;

export function Stepper({
  label,
  value,
  onChange,
  min = 1,
  max,
  onOverMax,
  disabled = false,
  testID,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const font = useFont('heavy');
  const { fontScale } = useWindowDimensions();
  // The box is either empty, before the first digit, or shows the very number that totals are worked out from.
  const [emptied, setEmptied] = useState(false);

  const shown = emptied ? '' : String(value);
  const width = Math.max(sizes.touch, shown.length * DIGIT_WIDTH * Math.min(fontScale, 2));

  const choose = (wanted: number): void => {
    setEmptied(false);
    onChange(Math.max(min, Math.min(wanted, max)));
  };

  const type = (text: string): void => {
    const digits = normaliseDigits(text);
    if (!/^\d*$/.test(digits)) return;
    if (digits === '') return setEmptied(true);
    choose(Number(digits));
    if (Number(digits) > max) onOverMax?.();
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="quiet"
        icon="remove"
        label={t('common.decrease')}
        disabled={disabled || value <= min}
        onPress={() => choose(value - 1)}
        testID={testID && `${testID}-decrease`}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxLength={MAX_DIGITS}
        maxFontSizeMultiplier={2}
        readOnly={disabled}
        value={shown}
        onChangeText={type}
        onBlur={() => setEmptied(false)}
        style={[styles.number, font, { width }]}
        testID={testID}
      />
      <IconButton
        variant="quiet"
        icon="add"
        label={t('common.increase')}
        disabled={disabled || value >= max}
        onPress={() => choose(value + 1)}
        testID={testID && `${testID}-increase`}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  number: {
    minHeight: sizes.touch,
    padding: 0,
    borderRadius: radius.tag,
    fontSize: 17,
    textAlign: 'center',
    color: colors.text,
  },
}));
