import type { Order } from '@core/contract/orders';
import { ORDER_STEPS, type OrderStatus } from '@core/rules/order-status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';
import { useStoreClock } from '@/domains/formats/use-store-clock';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, spacing } from '@/theme';
import { STATUS_LOOKS } from './status-looks';

interface Step {
  status: OrderStatus;
  /** Missing for a step that is still to come. */
  at?: string;
}

function stepsOf({ events, mode, status, current }: Order): Step[] {
  const usual = ORDER_STEPS[mode];
  const toCome = current && usual.includes(status) ? usual.slice(usual.indexOf(status) + 1) : [];
  return [...events, ...toCome.map((next) => ({ status: next }))];
}

export function Timeline({ order, timeZone }: { order: Order; timeZone: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const clock = useStoreClock(timeZone);
  const styles = useStyles();
  const currentIndex = order.events.length - 1;
  return (
    <View role="list" aria-label={t('orders.timeline')} testID="order-timeline">
      {stepsOf(order).map(({ status, at }, index, steps) => {
        const { icon, tone } = STATUS_LOOKS[status];
        const name = t(`orders.status.${status}`);
        const current = index === currentIndex;
        const failed = tone === 'failed';
        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={`${name}, ${at ? clock.past(at) : t('orders.stepToCome')}`}
            style={styles.step}
            testID={at ? `order-step-${status}` : undefined}
          >
            <View style={styles.rail}>
              <View style={[styles.line, at !== undefined && styles.reached, index === 0 && styles.unseen]} />
              <View style={[styles.ring, current && (failed ? styles.failedRing : styles.currentRing)]}>
                <View style={[styles.node, at !== undefined && (failed ? styles.failed : styles.reached)]}>
                  <Icon name={icon} size={16} tone={at ? 'onAccent' : 'muted'} />
                </View>
              </View>
              <View
                style={[
                  styles.line,
                  index < currentIndex && styles.reached,
                  index === steps.length - 1 && styles.unseen,
                ]}
              />
            </View>
            <View style={styles.words}>
              <Text weight={current ? 'heavy' : 'regular'} tone={at ? 'text' : 'muted'} style={styles.name}>
                {name}
              </Text>
              {at && (
                <Text variant="secondary" tone="muted">
                  {clock.past(at)}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const RING = 40;

const useStyles = makeStyles(({ colors }) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  ring: {
    width: RING,
    height: RING,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  currentRing: { borderColor: colors.accentFill },
  failedRing: { borderColor: colors.danger },
  node: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  unseen: { opacity: 0 },
  line: { flexGrow: 1, width: 2, minHeight: spacing.md / 2, backgroundColor: colors.separator },
  reached: { backgroundColor: colors.accentFill },
  failed: { backgroundColor: colors.danger },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1 },
}));
