import type { ReactNode } from 'react';

export function ExportCsvRow(): ReactNode {
  return null;
}
