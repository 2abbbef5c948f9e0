import type { FieldRule } from '@core/rules/fields';
import { useRef } from 'react';
import { type DefaultValues, type Path, useForm, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { isRefusal } from '@/api/errors';
import { useErrorText } from '@/components/feedback/use-error-text';

type Values<Name extends string> = Record<Name, string>;

interface Options<Name extends string> {
  /** The same rules that the server applies. */
  rules: Record<Name, FieldRule>;
  initial?: Partial<Values<Name>>;
  /**
   * Gets the values as the rules cleaned them. What it throws is shown, and what was typed stays.
   * A form that edits a record sends only `changed`, so that it cannot undo what another device has saved.
   */
  onSubmit: (values: Values<Name>, changed: Partial<Values<Name>>) => Promise<unknown>;
  /** The field that shows the error when the server says the password is wrong. */
  passwordField?: NoInfer<Name>;
}

export interface RuledForm<Name extends string> extends Pick<
  UseFormReturn<Values<Name>>,
  'control' | 'setValue' | 'getValues' | 'setFocus' | 'reset'
> {
  submit: () => void;
  /** Puts text in a field as if it had been typed. */
  fill: (name: Name, text: string) => void;
  busy: boolean;
  dirty: boolean;
  /** A failure that belongs to no field. */
  failure: string | undefined;
}

export function useRuledForm<Name extends string>(options: Options<Name>): RuledForm<Name> {
  'use no memo'; // The form's state is a proxy that subscribes on being read.
  const { rules, initial, onSubmit, passwordField } = options;
  const names = Object.keys(rules) as Name[];
  const errorText = useErrorText();
  const submitting = useRef(false);
  const form = useForm<Values<Name>>({
    defaultValues: Object.fromEntries(names.map((name) => [name, initial?.[name] ?? ''])) as DefaultValues<
      Values<Name>
    >,
    resolver(typed) {
      const readings = names.map((name) => [name, rules[name](typed[name])] as const);
      const problems = readings.flatMap(([name, reading]) => (reading.ok ? [] : [[name, { type: reading.problem }]]));
      if (problems.length > 0) return { values: {}, errors: Object.fromEntries(problems) };
      return {
        values: Object.fromEntries(readings.map(([name, reading]) => [name, reading.ok && reading.value])),
        errors: {},
      } as never;
    },
  });

  function showFailure(error: unknown): void {
    const problems: Record<string, string> = isRefusal(error, 'password_wrong')
      ? { [passwordField ?? 'password']: 'password_wrong' }
      : (isRefusal(error, 'invalid') && error.details.fields) || {};
    const named = names.filter((name) => name in problems);
    named.forEach((name, index) => {
      form.setError(name as string as Path<Values<Name>>, { type: problems[name] }, { shouldFocus: index === 0 });
    });
    if (named.length === 0) form.setError('root.request', { message: errorText(error) });
  }

  function onlyChanged(values: Values<Name>): Partial<Values<Name>> {
    const typed = form.getValues();
    const shownAtFirst = form.formState.defaultValues as Values<Name>;
    const changed = names.filter((name) => typed[name] !== shownAtFirst[name]);
    return Object.fromEntries(changed.map((name) => [name, values[name]])) as Partial<Values<Name>>;
  }

  function submit(): void {
    // The return key can fire again while the button is busy.
    if (submitting.current) return;
    submitting.current = true;
    void form
      .handleSubmit((values) => onSubmit(values, onlyChanged(values)).catch(showFailure))()
      .finally(() => (submitting.current = false));
  }

  function fill(name: Name, text: string): void {
    form.setValue(name as string as Path<Values<Name>>, text as never, { shouldDirty: true, shouldValidate: true });
  }

  const { control, setValue, getValues, setFocus, reset, formState } = form;
  const { isSubmitting: busy, isDirty: dirty, errors } = formState;
  return {
    control,
    setValue,
    getValues,
    setFocus,
    reset,
    submit,
    fill,
    busy,
    dirty,
    failure: errors.root?.request?.message,
  };
}

/** Follows one field as it is typed, without drawing the whole form again. */
export function useFieldState<Name extends string>(
  form: RuledForm<Name>,
  field: Name,
): { text: string; invalid: boolean } {
  'use no memo';
  const subscription = { control: form.control, name: field as string as Path<Values<Name>> };
  return { text: useWatch(subscription) as string, invalid: field in useFormState(subscription).errors };
}
