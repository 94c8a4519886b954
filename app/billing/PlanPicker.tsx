import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Plan, PlanId } from '@/billing/types';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { usePalette } from '@/contexts/palette';
import { radius, spacing } from '@/theme/metrics';

import { formatPlanPrice, PLAN_TEXT } from './billingText';

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PlanId;
  disabled: boolean;
  onSelect(id: PlanId): void;
}

export function PlanPicker({ plans, selectedId, disabled, onSelect }: PlanPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map((plan) => {
        const { name, period } = PLAN_TEXT[plan.id];
        const isSelected = plan.id === selectedId;
        return (
          <Touchable
            key={plan.id}
            label={`${name}, ${formatPlanPrice(plan)}`}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(plan.id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <View style={styles.heading}>
              <Typography variant="secondaryStrong" color={isSelected ? 'primary' : 'text'}>
                {name}
              </Typography>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
            </View>
            <Typography variant="title">{plan.localizedPrice}</Typography>
            <Typography variant="secondary" color="textSecondary">
              a {period}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

export function PlanPickerPlaceholder(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.placeholder}>
      <ActivityIndicator aria-label="Loading" size="large" color={palette.primary} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // The plans stack when a long price or large text does not fit beside the other.
  plan: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
  },
  placeholder: {
    minHeight: 100,
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  selectedPlan: { borderColor: palette.primary },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
