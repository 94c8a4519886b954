import type { ReactNode } from 'react';

import type { AsyncAction } from './hooks/useAsyncAction';
import { SaveErrorNotice } from './SaveErrorNotice';
import { Button } from './ui/Button';

interface SaveFooterProps {
  action: AsyncAction<[]>;
  label?: string;
  disabled?: boolean;
}

/** A form's Save button, under the message of a failed write. */
export function SaveFooter({ action, label = 'Save', disabled }: SaveFooterProps): ReactNode {
  return (
    <>
      {action.hasFailed && <SaveErrorNotice />}
      <Button label={label} onPress={action.run} isBusy={action.isPending} disabled={disabled} />
    </>
  );
}
