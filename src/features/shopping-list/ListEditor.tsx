import type { ListMatch } from '@core/contract/catalogue';
import { LIST_MAX_ENTRIES, LIST_MAX_LENGTH, readShoppingList } from '@core/rules/shopping-list';
import { getStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { useAction } from '@/components/feedback/use-action';
import { Field } from '@/components/forms/Field';
import { Screen } from '@/components/layout/Screen';
import { GoToCartButton } from '@/domains/catalogue/GoToCartButton';
import { matchShoppingList } from '@/queries/shopping-list';
import { setShoppingList, useShoppingList } from '@/state/shopping-list';

interface ListEditorProps {
  storeId: string;
  storeName: string | undefined;
  /** The lines that have just failed to reach the cart. */
  leftOver: string | undefined;
  onMatched: (matches: ListMatch[]) => void;
}

type Problem = 'empty' | 'tooLong' | 'nothingCopied';

function problemWith(list: string): Problem | undefined {
  if (list.length > LIST_MAX_LENGTH) return 'tooLong';
  const { length } = readShoppingList(list);
  return length === 0 ? 'empty' : length > LIST_MAX_ENTRIES ? 'tooLong' : undefined;
}

export function ListEditor({ storeId, storeName, leftOver, onMatched }: ListEditorProps): ReactElement {
  const { t } = useTranslation();
  const text = useShoppingList((list) => list.text);
  const [problem, setProblem] = useState<Problem>();

  const { run: find, busy } = useAction(async (list: string) => {
    const found = problemWith(list);
    setProblem(found);
    if (!found) onMatched(await matchShoppingList(storeId, list));
  });

  async function paste(): Promise<void> {
    // A browser rejects when the shopper declines to share the clipboard. A phone gives empty text.
    const copied = (await getStringAsync().catch(() => '')).trim();
    if (copied === '') return setProblem('nothingCopied');
    const isPastedAlready = `\n${text}\n`.includes(`\n${copied}\n`);
    const list = isPastedAlready ? text : `${text}\n${copied}`.trim();
    if (list.length > LIST_MAX_LENGTH) return setProblem('tooLong');
    setShoppingList(list);
    find(list);
  }

  function type(typed: string): void {
    setProblem(undefined);
    setShoppingList(typed);
  }

  const showsLeftOver = text === leftOver;
  return (
    <Screen
      title={t('shop.list.title')}
      subtitle={storeName}
      footer={
        showsLeftOver ? (
          <GoToCartButton />
        ) : (
          <Button label={t('shop.list.find')} busy={busy} onPress={() => find(text)} testID="list-find" />
        )
      }
      testID="list-screen"
    >
      {showsLeftOver ? (
        <Notice tone="caution" message={t('shop.list.leftOver')} testID="list-left-over" />
      ) : (
        <Button
          variant="outlined"
          size="medium"
          icon="clipboard-outline"
          label={t('shop.list.paste')}
          disabled={busy}
          onPress={() => void paste()}
          testID="list-paste"
        />
      )}
      <Field
        multiline
        numberOfLines={10}
        autoCapitalize="none"
        label={t('shop.list.field')}
        hint={t('shop.list.hint')}
        error={problem && t(`shop.list.${problem}`, { max: LIST_MAX_ENTRIES })}
        value={text}
        onChangeText={type}
        testID="list-text"
      />
    </Screen>
  );
}
