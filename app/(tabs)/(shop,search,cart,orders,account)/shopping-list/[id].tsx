import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ShoppingList } from '@/features/shopping-list/ShoppingList';

export default function ShoppingListScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShoppingList key={id} storeId={id} />;
}
