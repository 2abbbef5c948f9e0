import type { ProductDetail } from '@core/contract/catalogue';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Span } from '@/components/content/Span';
import { Text } from '@/components/content/Text';
import { NutritionCard } from './NutritionCard';
import { LONG_NAME } from './Summary';

/** Allergens stand between underscores, so after splitting they are the parts with an odd index. */
function withAllergensInBold(ingredients: string): ReactNode[] {
  return ingredients.split(/_([^_]+)_/).map((words, index) =>
    index % 2 === 0 ? (
      words
    ) : (
      <Span key={index} weight="heavy">
        {words}
      </Span>
    ),
  );
}

export function FoodFacts({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const { name, description, ingredients, nutrition } = product;
  const facts = (['origin', 'storage', 'barcode'] as const).filter((fact) => product[fact]);
  const nameWasCut = name.length > LONG_NAME;

  return (
    <>
      {(description !== '' || nameWasCut || facts.length > 0) && (
        <Card heading={t('product.facts.about')} testID="product-about">
          {nameWasCut && <Text weight="bold">{name}</Text>}
          {description ? <Text>{description}</Text> : null}
          {facts.map((fact) => (
            <View key={fact} accessible>
              <Text variant="secondary" weight="bold" tone="muted">
                {t(`product.facts.${fact}`)}
              </Text>
              <Text>{product[fact]}</Text>
            </View>
          ))}
        </Card>
      )}
      {ingredients ? (
        <Card heading={t('product.facts.ingredients')}>
          <Text testID="product-ingredients">{withAllergensInBold(ingredients)}</Text>
        </Card>
      ) : null}
      {nutrition && <NutritionCard nutrition={nutrition} />}
    </>
  );
}
