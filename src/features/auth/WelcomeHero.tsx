import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Text } from '@/components/content/Text';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, spacing } from '@/theme';
import mark from '../../../assets/images/mark.png';
import apple from '../../../assets/images/welcome/apple.png';
import bread from '../../../assets/images/welcome/bread.png';
import broccoli from '../../../assets/images/welcome/broccoli.png';
import cheese from '../../../assets/images/welcome/cheese.png';

const DISCS = [
  { source: broccoli, size: 52 },
  { source: bread, size: 68 },
  { source: mark, size: 96 },
  { source: apple, size: 68 },
  { source: cheese, size: 52 },
];
const PICTURE_SHARE = 0.62;

/** The mark among some groceries, then what the app is for. */
export function WelcomeHero({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.discs}>
        {DISCS.map(({ source, size }, index) => (
          <View key={index} style={[styles.disc, { width: size, height: size, zIndex: size }]}>
            <Image source={source} style={{ width: size * PICTURE_SHARE, height: size * PICTURE_SHARE }} />
          </View>
        ))}
      </View>
      <Text heading={1} variant="display" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {t('auth.welcome.lead')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  hero: { gap: spacing.xs, marginBottom: spacing.md },
  discs: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', marginBottom: spacing.md },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.xs,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.soft,
  },
}));
