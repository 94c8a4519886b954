import type { ReactNode } from 'react';

import appConfig from '@/app.json';
import { PlusBadge } from '@/components/PlusBadge';
import { QueryScreen } from '@/components/QueryView';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/contexts/today';
import { formatMonthName, formatTermDates } from '@/domain/schoolDetails';
import { combineQueries } from '@/queries/combineQueries';
import { useIsPlus, usePlusStatus } from '@/queries/entitlement';
import { useSettings } from '@/queries/settings';

import { BackupSettingsRow } from '../backup/BackupSettingsRow';
import { PlusStatusCard } from '../billing/PlusStatusCard';
import type { ScreenProps } from '../navigation';
import { ExportCsvRow } from '../reports/ExportCsvRow';
import { FeedbackRow, RateRow } from './SupportRows';

const UNSET_TEXT = 'Not set';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const today = useToday();
  const isPlus = useIsPlus();
  const query = combineQueries({ settings: useSettings(), status: usePlusStatus() });
  const lockedProps = { trailing: <PlusBadge />, 'aria-label': 'Logo, Plus' };

  return (
    <QueryScreen title="Settings" query={query}>
      {({ settings, status }) => (
        <Screen title="Settings">
          <PlusStatusCard status={status} />
          <RowGroup title="School">
            <ListRow
              icon="school-outline"
              title="School name"
              value={settings.schoolName || UNSET_TEXT}
              onPress={() => navigation.navigate('SchoolName')}
            />
            <ListRow
              icon="image-outline"
              title="Logo"
              {...(isPlus ? { value: settings.logoPath ? 'Added' : UNSET_TEXT } : lockedProps)}
              onPress={() => navigation.navigate('Logo')}
            />
            <ListRow
              icon="calendar-outline"
              title="Term dates"
              value={formatTermDates(settings, today) ?? UNSET_TEXT}
              onPress={() => navigation.navigate('TermDates')}
            />
            <ListRow
              icon="flag-outline"
              title="School year starts"
              value={formatMonthName(settings.schoolYearStartMonth)}
              onPress={() => navigation.navigate('SchoolYear')}
            />
          </RowGroup>
          <RowGroup title="Logging and reports">
            <ListRow
              icon="list-outline"
              title="Behaviour library"
              onPress={() => navigation.navigate('BehaviourLibrary')}
            />
            <ListRow
              icon="document-text-outline"
              title="Report defaults"
              onPress={() => navigation.navigate('ReportDefaults')}
            />
          </RowGroup>
          <RowGroup title="Your data">
            <BackupSettingsRow />
            <ExportCsvRow />
          </RowGroup>
          <RowGroup title="App">
            <ListRow
              icon="key-outline"
              title="Redeem school licence"
              onPress={() => navigation.navigate('RedeemLicence')}
            />
            <FeedbackRow />
            <RateRow />
            <ListRow
              icon="information-circle-outline"
              title="About"
              value={`Version ${appConfig.expo.version}`}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Screen>
      )}
    </QueryScreen>
  );
}
