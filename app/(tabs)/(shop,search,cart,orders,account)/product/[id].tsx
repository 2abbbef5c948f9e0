import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProductPage } from '@/features/product/ProductPage';

export default function ProductScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProductPage key={id} id={id} />;
}
