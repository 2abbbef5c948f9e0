import type { FieldProblem } from '@core/rules/fields';
import { type ReactElement, useState } from 'react';
import { type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import type { RuledForm } from './use-ruled-form';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Name extends string> extends Omit<FieldProps, 'value' | 'onChangeText' | 'error' | 'ref'> {
  form: RuledForm<Name>;
  name: NoInfer<Name>;
  /** The field that Return moves to. Without one, Return submits the form. */
  next?: NoInfer<Name>;
  secret?: boolean;
  /** Rewrites the text as it is typed. */
  format?: (text: string) => string;
  /** Finds a problem while the text is still being typed. */
  check?: (text: string) => FieldProblem | undefined;
}

function PasswordField(props: FieldProps): ReactElement {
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

export function FormField<Name extends string>(props: FormFieldProps<Name>): ReactElement {
  const { form, name, next, secret, format, check, ...input } = props;
  type FieldPath = Path<Record<Name, string>>;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: name as string as FieldPath });
  const { ref, value, onChange } = field;
  const problem = (fieldState.error?.type as FieldProblem | 'password_wrong' | undefined) ?? check?.(value as string);
  const Input = secret ? PasswordField : Field;
  return (
    <Input
      ref={ref}
      value={value as string}
      onChangeText={(text) => onChange(format ? format(text) : text)}
      error={problem && t(problem === 'password_wrong' ? 'errors.refusal.password_wrong' : `errors.field.${problem}`)}
      {...(!input.multiline && {
        returnKeyType: next ? 'next' : 'done',
        submitBehavior: next ? 'submit' : 'blurAndSubmit',
        onSubmitEditing: next ? () => form.setFocus(next as string as FieldPath) : form.submit,
      })}
      {...input}
    />
  );
}
