import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { CardsSkeleton } from '@/components/CardsSkeleton';
import { Loaded } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { usePrivacyPolicy } from '@/queries/support';

function Section({ heading, text }: { heading: string; text: string }): ReactElement {
  return (
    <Card>
      <Text heading={2} variant="heading">
        {heading}
      </Text>
      {text.split(/\n+/).map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

export function PrivacyPolicy(): ReactElement {
  return (
    <Loaded query={usePrivacyPolicy()} skeleton={<CardsSkeleton heights={[160, 120, 140]} />}>
      {({ sections }) => sections.map((section) => <Section key={section.heading} {...section} />)}
    </Loaded>
  );
}
