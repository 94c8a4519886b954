import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { BehaviourPicker, PolarityToggle } from '@/components/BehaviourPicker';
import { POLARITY_ICONS } from '@/components/polarityIcons';
import { Card } from '@/components/ui/Card';
import { Field, useFieldStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { CategoryWithBehaviours } from '@/domain/behaviour';
import type { LogDraft } from '@/domain/logEdit';
import { spacing } from '@/theme/metrics';

/** Returns a copy of `library` in which the behaviour `savedId` is an option even if archived. */
function includeSavedBehaviour(
  library: CategoryWithBehaviours[],
  savedId: string,
): CategoryWithBehaviours[] {
  return library.map((category) => ({
    ...category,
    archived: false,
    behaviours: category.behaviours.map((behaviour) => ({
      ...behaviour,
      archived: behaviour.id !== savedId && (behaviour.archived || category.archived),
    })),
  }));
}

interface BehaviourFieldProps {
  library: CategoryWithBehaviours[];
  /** The id of the behaviour in the saved log. */
  savedId: string;
  value: LogDraft['behaviour'];
  onChange(behaviour: LogDraft['behaviour']): void;
}

export function BehaviourField({
  library,
  savedId,
  value,
  onChange,
}: BehaviourFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [polarity, setPolarity] = useState(value.polarity);

  function togglePicker(): void {
    Keyboard.dismiss();
    setPolarity(value.polarity);
    setIsOpen(!isOpen);
  }

  return (
    <Field label="Behaviour">
      <Touchable
        label={`Behaviour, ${value.name}, ${value.polarity}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[fieldStyles.control, styles.control, isOpen && fieldStyles.focused]}
      >
        <Icon name={POLARITY_ICONS[value.polarity]} color={value.polarity} />
        <Typography style={styles.name}>{value.name}</Typography>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="primary" />
      </Touchable>
      {isOpen && (
        <Card style={styles.picker}>
          <PolarityToggle value={polarity} onChange={setPolarity} />
          <BehaviourPicker
            library={includeSavedBehaviour(library, savedId)}
            polarity={polarity}
            selectedId={value.id}
            onPress={(behaviour) => {
              onChange(behaviour);
              setIsOpen(false);
            }}
          />
        </Card>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  picker: { gap: spacing.sm, padding: spacing.md },
});
