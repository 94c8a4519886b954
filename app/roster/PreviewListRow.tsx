import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { PreviewRow } from '@/domain/rosterPreview';
import { formatStudentName } from '@/domain/student';
import { spacing } from '@/theme/metrics';
import type { ColorToken } from '@/theme/palette';

import { FLAG_LABELS } from './messages';

function getFlagColor({ input, exclusion }: PreviewRow): ColorToken {
  if (exclusion) return 'textSecondary';
  return input ? 'premium' : 'negative';
}

interface PreviewListRowProps {
  row: PreviewRow;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** Sets the first name in bold, so that the teacher sees where each name was split. */
export function PreviewListRow({ row, isChecked, onChange }: PreviewListRowProps): ReactNode {
  const { name, sourceText, flag, input, exclusion } = row;
  const title = name ? formatStudentName(name) : sourceText;
  const flagLabel = flag && FLAG_LABELS[flag];
  const origin = name && sourceText && sourceText !== title ? `From “${sourceText}”` : null;

  function renderContent(icon: IconName, iconColor: ColorToken): ReactNode {
    return (
      <>
        <Icon name={icon} color={iconColor} size={24} />
        <View style={styles.text}>
          {name && !exclusion ? (
            <Typography numberOfLines={4}>
              <Typography variant="bodyStrong">{name.firstName}</Typography>
              {name.lastName !== null && ` ${name.lastName}`}
            </Typography>
          ) : (
            <Typography numberOfLines={2}>{title}</Typography>
          )}
          {flagLabel && (
            <Typography variant="secondary" color={getFlagColor(row)}>
              {flagLabel}
            </Typography>
          )}
          {origin && (
            <Typography variant="secondary" color="textSecondary" numberOfLines={2}>
              {origin}
            </Typography>
          )}
        </View>
      </>
    );
  }

  if (!input) {
    return (
      <View accessible style={styles.row}>
        {renderContent(exclusion ? 'remove-circle-outline' : 'alert-circle', getFlagColor(row))}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      label={[title, flagLabel, origin].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      {isChecked
        ? renderContent('checkbox', 'primary')
        : renderContent('square-outline', 'textSecondary')}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
