import type { ReactElement } from 'react';
import { Card } from '@/components/layout/Card';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { Text } from '@/components/content/Text';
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
