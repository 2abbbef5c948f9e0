import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Picture } from '@/components/content/Picture';
import { Touchable } from '@/components/controls/Touchable';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, sizes, spacing } from '@/theme';

export interface ThumbnailsProps {
  pictures: string[];
  index: number;
  onChoose: (index: number) => void;
}

export function Thumbnails({ pictures, index, onChoose }: ThumbnailsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.centred}
    >
      <View role="radiogroup" style={styles.row}>
        {pictures.map((uri, page) => (
          <Touchable
            key={page}
            role="radio"
            aria-checked={page === index}
            aria-label={t('product.pictures.numbered', { number: page + 1, total: pictures.length })}
            onPress={() => onChoose(page)}
          >
            <Picture uri={uri} style={[styles.thumbnail, page === index && styles.chosen]} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md },
  thumbnail: {
    width: sizes.touch,
    height: sizes.touch,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.input - spacing.xs,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accentFill },
}));
