import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';

interface FoldedRowsProps {
  /** Shows this many at first, if that is more than usual. */
  atLeast?: number;
  testID: string;
  children: ReactElement[];
}

const USUALLY_SHOWN = 3;

/** The first few rows, and a button for the rest. A single row is never folded away, since the button is as tall. */
export function FoldedRows({ atLeast = 0, testID, children }: FoldedRowsProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = Math.max(atLeast, USUALLY_SHOWN);
  if (children.length <= shown + 1) return <>{children}</>;
  return (
    <>
      {open ? children : children.slice(0, shown)}
      <Button
        variant="text"
        size="small"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={open ? t('common.showFewer') : t('common.showMore', { count: children.length - shown })}
        onPress={() => setOpen(!open)}
        testID={testID}
      />
    </>
  );
}
