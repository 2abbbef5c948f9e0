import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Card } from '@/components/layout/Card';
import { SectionHeading } from '@/components/content/SectionHeading';
import { Separator } from '@/components/layout/Separator';

interface RowGroupProps {
  heading?: string;
  /** Names the choice when the rows are ChoiceRows. */
  choiceLabel?: string;
  testID?: string;
  children: ReactNode;
}

export function RowGroup({ heading, choiceLabel, testID, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View testID={testID}>
      {heading ? (
        <View style={styles.heading}>
          <SectionHeading title={heading} />
        </View>
      ) : null}
      <Card style={styles.card}>
        <View role={choiceLabel ? 'radiogroup' : undefined} aria-label={choiceLabel}>
          {rows.map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Separator />}
              {row}
            </Fragment>
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  card: { paddingVertical: spacing.xs },
});
