import type { Place } from '@core/contract/catalogue';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '@/components/feedback/use-error-text';
import { placeName } from './place-name';
import { Notice } from '@/components/feedback/Notice';
import { Row } from '@/components/lists/Row';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { Text } from '@/components/content/Text';

interface PlaceResultsProps {
  query: UseQueryResult<Place[]>;
  onChoose: (place: Place) => void;
}

const MOST_SHOWN = 6;

export function PlaceResults({ query, onChoose }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const places = query.data ?? [];

  if (query.isError) {
    const retry = { label: t('common.retry'), onPress: () => void query.refetch(), busy: query.isFetching };
    return <Notice tone="danger" message={errorText(query.error)} action={retry} />;
  }
  if (places.length === 0) {
    return query.isFetching ? (
      <SkeletonGroup>
        <Skeleton height={44} corner="input" />
      </SkeletonGroup>
    ) : (
      <Notice announced message={t('shop.place.none')} />
    );
  }
  return (
    <View>
      {places.slice(0, MOST_SHOWN).map((place, index) => (
        <Row
          key={index}
          icon="location-outline"
          label={placeName(place)}
          value={place.country}
          onPress={() => onChoose(place)}
          testID="place-result"
        />
      ))}
      <Text variant="caption" tone="muted">
        {t('shop.place.credit')}
      </Text>
    </View>
  );
}
