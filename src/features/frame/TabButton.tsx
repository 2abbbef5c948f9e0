import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, sizes } from '@/theme';
import { Icon, type IconName } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';
import { Touchable } from '@/components/controls/Touchable';

interface TabButtonProps {
  label: string;
  'aria-label': string;
  icon: IconName;
  selected: boolean;
  badge: number;
  onPress: () => void;
  testID: string;
}

const LARGEST_BADGE = 99;
/** The width at which the five labels just fit in every language, at their usual size. */
const TIGHT_WIDTH = 320;

export function TabButton({ label, icon, selected, badge, ...rest }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const roomToGrow = Math.max(1, useWindowDimensions().width / TIGHT_WIDTH);
  const tone = selected ? 'accent' : 'muted';
  return (
    <Touchable role="tab" aria-selected={selected} style={styles.tab} {...rest}>
      <View>
        <Icon name={icon} size={24} tone={tone} />
        {badge > 0 && (
          <View style={styles.badge} testID={`${rest.testID}-badge`}>
            <Text variant="caption" weight="heavy" tone="onAccent" maxFontSizeMultiplier={1}>
              {badge > LARGEST_BADGE ? `${LARGEST_BADGE}+` : badge}
            </Text>
          </View>
        )}
      </View>
      {/* Five labels share one line, so large text enlarges them only a little, as in the systems' own tab bars. */}
      <Text
        variant="caption"
        weight={selected ? 'heavy' : 'bold'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={Math.min(1.2, roomToGrow)}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A long label takes room from its shorter neighbours.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 52,
    minHeight: sizes.tabBar,
  },
  badge: {
    position: 'absolute',
    top: -7,
    start: 15,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
