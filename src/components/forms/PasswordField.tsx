import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { IconButton } from '@/components/controls/IconButton';

export function PasswordField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  return (
    <Field
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      secureTextEntry={!revealed}
      trailing={
        <IconButton
          variant="plain"
          tone="muted"
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={revealed ? t('common.hidePassword') : t('common.showPassword')}
          onPress={() => setRevealed(!revealed)}
          testID={props.testID && `${props.testID}-reveal`}
        />
      }
      {...props}
    />
  );
}
