import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/components/feedback/use-action';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { changeProfile } from '@/queries/profile';
import { useProfile } from '@/state/session';

/** The switch moves at once, and moves back if the choice could not be saved. */
export function ProgressMailRow(): ReactElement {
  const { t } = useTranslation();
  const saved = useProfile()?.progressMail ?? true;
  const [chosen, setChosen] = useState(saved);
  const { run, busy } = useAction((progressMail: boolean) => changeProfile({ progressMail }));

  function choose(on: boolean): void {
    setChosen(on);
    run(on);
  }

  return (
    <SwitchRow
      icon="mail-unread-outline"
      label={t('account.progressMail.title')}
      detail={t('account.progressMail.detail')}
      value={busy ? chosen : saved}
      onChange={choose}
      testID="account-progress-mail"
    />
  );
}
