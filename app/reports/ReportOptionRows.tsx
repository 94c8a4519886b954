import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PlusBadge } from '@/components/PlusBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { useIsPlus } from '@/queries/entitlement';
import type { ReportOptions } from '@/reports/request';

interface OptionRow {
  name: keyof ReportOptions;
  title: string;
  subtitle: string;
  needsPlus?: boolean;
}

const OPTION_ROWS: OptionRow[] = [
  { name: 'includeSummary', title: 'Summary', subtitle: 'Totals, strengths and categories' },
  { name: 'includeLogs', title: 'Individual logs', subtitle: 'Every log, by date' },
  { name: 'includeNotes', title: 'Notes on logs', subtitle: 'A note may name another child' },
  {
    name: 'includeCharts',
    title: 'Charts',
    subtitle: 'Trend and bar charts',
    needsPlus: true,
  },
  { name: 'includeLogo', title: 'School logo', subtitle: 'On the cover', needsPlus: true },
];

interface ReportOptionRowsProps {
  options: ReportOptions;
  hasLogo: boolean;
  onChange(changes: Partial<ReportOptions>): void;
}

export function ReportOptionRows({ options, hasLogo, onChange }: ReportOptionRowsProps): ReactNode {
  const navigation = useNavigation();
  const isPlus = useIsPlus();
  return (
    <RowGroup title="Include">
      {OPTION_ROWS.map(({ name, title, subtitle, needsPlus }) =>
        needsPlus && !isPlus ? (
          <ListRow
            key={name}
            title={title}
            subtitle={subtitle}
            aria-label={`${title}, ${subtitle}, Plus, locked`}
            trailing={<PlusBadge />}
            onPress={() => navigation.navigate('Paywall')}
          />
        ) : (
          <SwitchRow
            key={name}
            title={title}
            subtitle={name === 'includeLogo' && !hasLogo ? 'Add one in Settings first' : subtitle}
            isChecked={options[name]}
            onChange={(isChecked) => onChange({ [name]: isChecked })}
          />
        ),
      )}
    </RowGroup>
  );
}
