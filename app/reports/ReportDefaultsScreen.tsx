import type { ReactNode } from 'react';

import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { RadioRow } from '@/components/ui/SelectionRows';
import type { PaperSize, Settings } from '@/domain/settings';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { PAPER_SIZE_LABELS, resolvePaperSize } from '@/reports/paperSize';

import { ReportOptionRows } from './ReportOptionRows';

const PAPER_SIZES: { paperSize: PaperSize; dimensions: string }[] = [
  { paperSize: 'a4', dimensions: '210 × 297 mm' },
  { paperSize: 'letter', dimensions: '8.5 × 11 in' },
];

export function ReportDefaultsScreen(): ReactNode {
  const { mutate } = useUpdateSettings();
  const showSaveError = useShowSaveError();

  function saveChanges(changes: Partial<Settings>): void {
    mutate(changes, { onError: showSaveError });
  }

  return (
    <Screen title="Report defaults" subtitle="For every new report">
      <QueryView query={useSettings()}>
        {(settings) => (
          <>
            <ReportOptionRows
              options={settings}
              hasLogo={settings.logoPath !== null}
              onChange={saveChanges}
            />
            <RowGroup title="Paper size">
              {PAPER_SIZES.map(({ paperSize, dimensions }) => (
                <RadioRow
                  key={paperSize}
                  title={PAPER_SIZE_LABELS[paperSize]}
                  value={dimensions}
                  isChecked={resolvePaperSize(settings.paperSize) === paperSize}
                  onSelect={() => saveChanges({ paperSize })}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
