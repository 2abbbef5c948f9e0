import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Separator } from '@/components/layout/Separator';
import { spacing } from '@/theme';

/** Rows under a heading that sits inside the card, like every other heading on this page. */
export function RowsCard({
  children,
  ...card
}: {
  heading: string;
  testID: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.card} {...card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Separator />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.xs } });
