import type { ReactNode } from 'react';
import { useErrorText } from './use-error-text';
import { ErrorState } from './ErrorState';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the data if there is any, however old. A failed load shows its error and Retry, never an empty list. */
export function Loaded<Data>({ query, skeleton, children }: LoadedProps<Data>): ReactNode {
  const errorText = useErrorText();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;
  return <ErrorState message={errorText(query.error)} onRetry={() => void query.refetch()} busy={query.isFetching} />;
}
