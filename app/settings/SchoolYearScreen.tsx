import type { ReactNode } from 'react';

import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useCloseScreen } from '@/components/hooks/useCloseScreen';
import { useShowSaveError } from '@/components/hooks/useShowSaveError';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { RadioRow } from '@/components/ui/SelectionRows';
import { Typography } from '@/components/ui/Typography';
import { formatMonthName } from '@/domain/schoolDetails';
import { useSettings, useUpdateSettings } from '@/queries/settings';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export function SchoolYearScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  const updateSettings = useUpdateSettings();
  const selectAction = useAsyncAction(async (schoolYearStartMonth: number) => {
    await updateSettings.mutateAsync({ schoolYearStartMonth });
    closeScreen();
  }, useShowSaveError());

  return (
    <Screen title="School year starts">
      <Typography color="textSecondary">“This year” counts from the 1st of this month.</Typography>
      <QueryView query={useSettings()}>
        {({ schoolYearStartMonth }) => (
          <RowGroup>
            {MONTHS.map((month) => (
              <RadioRow
                key={month}
                title={formatMonthName(month)}
                isChecked={month === schoolYearStartMonth}
                onSelect={() => selectAction.run(month)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}
