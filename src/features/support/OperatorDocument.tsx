import type { DocumentBlock, DocumentName } from '@core/contract/server-info';
import { openURL } from 'expo-linking';
import type { ReactElement, ReactNode } from 'react';
import { Text as NestedText, StyleSheet, View } from 'react-native';
import { onServer } from '@/api/server-url';
import { Span } from '@/components/content/Span';
import { Text } from '@/components/content/Text';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { useAction } from '@/components/feedback/use-action';
import { Card } from '@/components/layout/Card';
import { useOperatorDocument } from '@/queries/config';
import { spacing } from '@/theme';

function Link({ text, url }: { text: string; url: string }): ReactElement {
  const open = useAction(() => openURL(onServer(url)));
  return (
    <Span tone="accent">
      <NestedText role="link" onPress={() => open.run()} style={styles.link}>
        {text}
      </NestedText>
    </Span>
  );
}

function Run({ text, strong, url }: DocumentBlock['runs'][number]): ReactNode {
  if (url) return <Link text={text} url={url} />;
  return strong ? <Span>{text}</Span> : text;
}

function Block({ heading, depth, marker, runs }: DocumentBlock): ReactElement {
  const words = runs.map((run, index) => <Run key={index} {...run} />);
  if (heading) {
    return (
      <Text heading={2} variant="heading">
        {words}
      </Text>
    );
  }
  return (
    <View style={styles.line}>
      {depth > 0 && <Text style={[styles.marker, { marginStart: (depth - 1) * spacing.lg }]}>{marker}</Text>}
      <Text selectable style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

/** The operator's terms or legal notice. */
export function OperatorDocument({ name }: { name: DocumentName }): ReactElement {
  return (
    <Loaded query={useOperatorDocument(name)} skeleton={<CardsSkeleton heights={[320]} />}>
      {(blocks) => (
        <Card>
          {blocks.map((block, index) => (
            <Block key={index} {...block} />
          ))}
        </Card>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: spacing.lg },
  words: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});
