import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { Typography } from '@/components/ui/Typography';
import { formatDateRange } from '@/domain/dateRange';
import { joinDetails } from '@/domain/text';
import { REPORT_TEXT } from '@/reports/content';
import type { Report, ReportSection } from '@/reports/loadReport';
import { radius, spacing } from '@/theme/metrics';
import { lightPalette } from '@/theme/palette';

interface PreviewCoverProps {
  report: Report;
  section: ReportSection;
}

export function PreviewCover({ report, section }: PreviewCoverProps): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.subject}>
          <Typography variant="secondaryStrong" color="primary">
            {joinDetails([report.schoolName, REPORT_TEXT.title])}
          </Typography>
          <Typography role="heading" variant="title">
            {section.title}
          </Typography>
          <Typography variant="secondary" color="textSecondary">
            {joinDetails(section.details)}
          </Typography>
        </View>
        {report.logoUri !== null && (
          <Image
            accessible
            aria-label="School logo"
            resizeMode="contain"
            source={{ uri: report.logoUri }}
            style={styles.logo}
          />
        )}
      </View>
      <View style={styles.period}>
        <Typography variant="captionStrong" color="textSecondary">
          {REPORT_TEXT.period}
        </Typography>
        <Typography variant="bodyStrong">{formatDateRange(report.range)}</Typography>
      </View>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  heading: { flexDirection: 'row', gap: spacing.md },
  subject: { flex: 1, gap: spacing.xs },
  // A logo is drawn for white paper, also in dark mode.
  logo: {
    width: 56,
    height: 56,
    borderRadius: radius.badge,
    backgroundColor: lightPalette.surface,
  },
  period: { paddingTop: spacing.md, borderTopWidth: 2, borderTopColor: palette.primary },
}));
