import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/content/Icon';
import { IconButton } from '@/components/controls/IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  /** Names the field for screen readers, and is its placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, trailing, ...input }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={20} tone="muted" />}
      trailing={
        <>
          {input.value !== '' && (
            <IconButton
              variant="plain"
              tone="muted"
              icon="close-circle"
              label={t('common.clearSearch')}
              onPress={() => input.onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
      {...input}
    />
  );
}
