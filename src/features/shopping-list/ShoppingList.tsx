import type { ListMatch } from '@core/contract/catalogue';
import { type ReactElement, useState } from 'react';
import { leaveForCart } from '@/domains/catalogue/GoToCartButton';
import { useStore } from '@/queries/stores';
import { setShoppingList } from '@/state/shopping-list';
import { type Choice, startingChoices } from './list-choices';
import { ListEditor } from './ListEditor';
import { ListMatches } from './ListMatches';

/** From text to matches to the cart. What could not be added becomes the text again. */
export function ShoppingList({ storeId }: { storeId: string }): ReactElement {
  const storeName = useStore(storeId).data?.name;
  const [matches, setMatches] = useState<ListMatch[]>();
  // Kept while the text is edited, so that rewording one entry does not undo the others.
  const [choices, setChoices] = useState<Choice[]>([]);
  const [leftOver, setLeftOver] = useState<string>();

  function show(found: ListMatch[]): void {
    setChoices(startingChoices(found, choices));
    setMatches(found);
  }

  function finish(rest: string): void {
    setShoppingList(rest);
    if (rest === '') return leaveForCart();
    setLeftOver(rest);
    setChoices([]);
    setMatches(undefined);
  }

  return matches ? (
    <ListMatches
      storeName={storeName}
      matches={matches}
      choices={choices}
      onChoose={setChoices}
      onEdit={() => setMatches(undefined)}
      onAdded={finish}
    />
  ) : (
    <ListEditor storeId={storeId} storeName={storeName} leftOver={leftOver} onMatched={show} />
  );
}
