import type { ReactNode } from 'react';

export function BackupScheduler(): ReactNode {
  return null;
}
