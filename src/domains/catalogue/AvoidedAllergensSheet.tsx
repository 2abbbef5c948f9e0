import { ALLERGENS } from '@core/rules/allergens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/content/Text';
import { Sheet } from '@/components/layout/Sheet';
import { RowGroup } from '@/components/lists/RowGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { setAvoided, useAvoidedAllergens } from '@/state/avoided-allergens';

export function AvoidedAllergensSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const avoided = useAvoidedAllergens();
  return (
    <Sheet visible title={t('product.avoid.title')} onClose={onClose} testID="avoided-allergens">
      <Text variant="secondary" tone="muted">
        {t('product.avoid.lead')}
      </Text>
      <RowGroup>
        {ALLERGENS.map((allergen) => (
          <SwitchRow
            key={allergen}
            label={t(`product.allergen.${allergen}`)}
            value={avoided.includes(allergen)}
            onChange={(on) => setAvoided(allergen, on)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
