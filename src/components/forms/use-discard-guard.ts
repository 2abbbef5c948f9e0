import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/state/dialog';
import { useProfile } from '@/state/session';

/** Asks before the screen is left with unsaved text. Call the function it returns before leaving after a save. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedIn = useProfile() !== null;
  const allowed = useRef(false);

  usePreventRemove(unsaved && signedIn, ({ data }) => {
    if (allowed.current) return navigation.dispatch(data.action);
    void confirm({
      title: t('addresses.discard.title'),
      message: t('addresses.discard.message'),
      confirmLabel: t('addresses.discard.confirm'),
      cancelLabel: t('addresses.discard.keep'),
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });

  return () => {
    allowed.current = true;
  };
}
