import type { ReactNode } from 'react';

import { Notice } from './ui/Notice';

export function SaveErrorNotice(): ReactNode {
  return (
    <Notice
      tone="negative"
      title="Nothing was saved"
      message="Your phone may be out of storage. Free up some space and try again."
    />
  );
}
