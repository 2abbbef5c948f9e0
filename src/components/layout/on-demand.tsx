import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { isServerAnswering } from '@/api/connectivity';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from './Screen';

export interface ScreenModule {
  default: ComponentType;
}

const RETRY_EVERY_MS = 3000;

/** A screen whose script is fetched when needed. React's own `lazy` never tries again after a dropped request. */
export function onDemand(load: () => Promise<ScreenModule>): ScreenModule & { fetch: () => Promise<void> } {
  const useScript = create<Partial<ScreenModule>>(() => ({}));
  const fetch = async (): Promise<void> => useScript.setState({ default: (await load()).default });

  function OnDemand(): ReactElement {
    const { default: Fetched } = useScript();
    return Fetched ? <Fetched /> : <Waiting fetch={fetch} />;
  }
  return { default: OnDemand, fetch };
}

/** After an upgrade of the server, the scripts that this page asks for no longer exist. */
function reloadIfServerAnswers(): void {
  void isServerAnswering().then((answers) => answers && location.reload());
}

function Waiting({ fetch }: { fetch: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const attempt = (): void => void fetch().catch(() => setFailed(true));
    attempt();
    const timer = setInterval(attempt, RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [fetch]);
  return (
    <Screen header="bare" title={t('common.loading')} testID="screen-on-its-way">
      {failed ? (
        <ErrorState message={t('errors.unreachable')} onRetry={reloadIfServerAnswers} />
      ) : (
        <CardsSkeleton heights={[132, 132]} />
      )}
    </Screen>
  );
}
