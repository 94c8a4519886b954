import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePalette } from '@/contexts/palette';
import {
  getLoggableBehaviours,
  type BehaviourType,
  type CategoryWithBehaviours,
} from '@/domain/behaviour';
import { POLARITIES, POLARITY_LABELS, type Polarity } from '@/domain/polarity';
import { LARGE_FONT_SCALE, radius, spacing } from '@/theme/metrics';

import { POLARITY_ICONS } from './polarityIcons';
import { Icon } from './ui/Icon';
import { SectionLabel } from './ui/SectionLabel';
import { SegmentedControl } from './ui/SegmentedControl';
import { TONES } from './ui/tones';
import { Touchable } from './ui/Touchable';
import { Typography } from './ui/Typography';

interface PolarityToggleProps {
  value: Polarity | null;
  onChange(polarity: Polarity): void;
}

export function PolarityToggle({ value, onChange }: PolarityToggleProps): ReactNode {
  const segments = POLARITIES.map((polarity) => ({
    value: polarity,
    label: POLARITY_LABELS[polarity],
    icon: POLARITY_ICONS[polarity],
    fill: polarity,
  }));
  return (
    <SegmentedControl
      label="Kind of behaviour"
      segments={segments}
      value={value}
      onChange={onChange}
    />
  );
}

interface BehaviourButtonProps {
  behaviour: BehaviourType;
  isSelected: boolean | undefined;
  onPress(): void;
}

function BehaviourButton({ behaviour, isSelected, onPress }: BehaviourButtonProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { content, container } = TONES[behaviour.polarity];
  const color = isSelected ? 'onPrimary' : content;
  return (
    <View style={[styles.cell, fontScale > LARGE_FONT_SCALE && styles.fullWidthCell]}>
      <Touchable
        label={`${behaviour.name}, ${behaviour.polarity}`}
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.button, { backgroundColor: palette[isSelected ? content : container] }]}
      >
        <Icon name={POLARITY_ICONS[behaviour.polarity]} color={color} size={18} />
        <Typography variant="secondaryStrong" color={color} style={styles.name}>
          {behaviour.name}
        </Typography>
        {isSelected && <Icon name="checkmark" color={color} size={18} />}
      </Touchable>
    </View>
  );
}

interface BehaviourPickerProps {
  library: CategoryWithBehaviours[];
  /** Null lists both polarities. */
  polarity: Polarity | null;
  /** When undefined, each behaviour is a button that acts at once rather than an option. */
  selectedId?: string | null;
  onPress(behaviour: BehaviourType): void;
}

export function BehaviourPicker({
  library,
  polarity,
  selectedId,
  onPress,
}: BehaviourPickerProps): ReactNode {
  const categories = getLoggableBehaviours(library, polarity);
  if (categories.length === 0) {
    return (
      <Typography color="textSecondary" isCentered style={styles.empty}>
        Your behaviour library has nothing of this kind. Check it in Settings.
      </Typography>
    );
  }
  return categories.map((category) => (
    <View key={category.id} style={styles.category}>
      <SectionLabel>{category.name}</SectionLabel>
      <View style={styles.grid}>
        {category.behaviours.map((behaviour) => (
          <BehaviourButton
            key={behaviour.id}
            behaviour={behaviour}
            isSelected={selectedId === undefined ? undefined : behaviour.id === selectedId}
            onPress={() => onPress(behaviour)}
          />
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.xl },
  category: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  fullWidthCell: { width: '100%' },
  button: {
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  name: { flex: 1 },
});
