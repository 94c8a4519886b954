import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatDateRange } from '@/domain/dateRange';
import type { RangePreset, TermStatus } from '@/domain/summaryRange';
import { spacing } from '@/theme/metrics';

import { CustomRangeFields } from './CustomRangeFields';
import type { RangeSelection } from './hooks/useRangeSelection';
import { Chip } from './ui/Chip';
import { Notice } from './ui/Notice';
import { SegmentedControl, type Segment } from './ui/SegmentedControl';
import { Touchable } from './ui/Touchable';
import { Typography } from './ui/Typography';

/** Under this window width the five segments fit on one line only with the short last label. */
const NARROW_WINDOW_WIDTH = 340;

const TERM_MESSAGES: Partial<Record<TermStatus, string>> = {
  upcoming: 'This term hasn’t started yet.',
  ended: 'This term has ended.',
};

/** `selection` comes from `useRangeSelection`. */
export function RangeSelector({ selection }: { selection: RangeSelection }): ReactNode {
  const { option, range, customDays, termStatus, selectPreset, selectCustomDays } = selection;
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const termMessage = option === 'thisTerm' ? TERM_MESSAGES[termStatus] : undefined;
  const segments: Segment<RangePreset>[] = [
    { value: 'last7Days', label: '7 days' },
    { value: 'last30Days', label: '30 days' },
    { value: 'thisTerm', label: 'Term', disabled: termStatus === 'unset' },
    { value: 'thisYear', label: 'Year' },
    { value: 'allTime', label: width < NARROW_WINDOW_WIDTH ? 'All' : 'All time' },
  ];
  const openTermDates = (): void => navigation.navigate('TermDates');
  const dates = (
    <Typography accessibilityLiveRegion="polite" variant="secondaryStrong" color="textSecondary">
      {formatDateRange(range)}
    </Typography>
  );

  return (
    <View style={styles.selector}>
      <SegmentedControl
        label="Date range"
        segments={segments}
        value={option === 'custom' ? null : option}
        onChange={selectPreset}
      />
      <View style={styles.datesRow}>
        {termStatus === 'unset' ? (
          <Touchable
            label={`${formatDateRange(range)}, Set term dates`}
            onPress={openTermDates}
            style={styles.dates}
          >
            {dates}
            <Typography variant="secondary" color="primary">
              Set term dates
            </Typography>
          </Touchable>
        ) : (
          <View style={styles.dates}>{dates}</View>
        )}
        <Chip
          label="Custom"
          isSelected={option === 'custom'}
          onPress={() => selectCustomDays(customDays)}
        />
      </View>
      {option === 'custom' && <CustomRangeFields value={customDays} onChange={selectCustomDays} />}
      {termMessage && (
        <Notice
          message={termMessage}
          actions={[{ label: 'Change term dates', onPress: openTermDates }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: spacing.sm },
  datesRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dates: { flex: 1, justifyContent: 'center' },
});
