import type { ReactNode } from 'react';

import { Badge } from './ui/Badge';

/** Marks a paid feature. The enclosing control's accessibility label must include "Plus". */
export function PlusBadge(): ReactNode {
  return <Badge label="Plus" tone="premium" />;
}
