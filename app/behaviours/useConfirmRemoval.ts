import { useShowDialog } from '@/contexts/dialog';
import {
  findExhaustedPolarity,
  type BehaviourType,
  type CategoryWithBehaviours,
} from '@/domain/behaviour';

interface Removal {
  name: string;
  /** The behaviours that leave the Log Sheet. */
  behaviours: BehaviourType[];
  consequence: string;
}

/** Returns a function that asks before a deletion, or explains why the deletion is refused. */
export function useConfirmRemoval(
  library: CategoryWithBehaviours[],
): (removal: Removal) => Promise<boolean | null> {
  const showDialog = useShowDialog();
  return ({ name, behaviours, consequence }) => {
    const polarity = findExhaustedPolarity(library, behaviours);
    if (polarity) {
      return showDialog({
        title: `${name} can’t be deleted`,
        message: `You need at least one ${polarity} behaviour to log. Add another first.`,
        actions: [],
        dismissLabel: 'OK',
      });
    }
    return showDialog({
      title: `Delete ${name}?`,
      message: consequence,
      actions: [{ label: 'Delete', value: true, variant: 'destructive' }],
    });
  };
}
