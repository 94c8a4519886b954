import type { ReactNode } from 'react';

export function ExportCleanup(): ReactNode {
  return null;
}
