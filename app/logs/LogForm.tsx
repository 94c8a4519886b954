import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BehaviourPicker, PolarityToggle } from '@/components/BehaviourPicker';
import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { NoteField } from '@/components/NoteField';
import { OccurredAtFields } from '@/components/OccurredAtFields';
import { SaveErrorNotice } from '@/components/SaveErrorNotice';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/contexts/services';
import type { BehaviourType, CategoryWithBehaviours } from '@/domain/behaviour';
import { validateOccurredAt } from '@/domain/behaviourLog';
import type { Polarity } from '@/domain/polarity';
import { noteSchema } from '@/domain/text';
import { toWallClock, type WallClock } from '@/domain/wallClock';
import { spacing } from '@/theme/metrics';

import { useSaveLog } from './useSaveLog';

interface LogFormProps {
  library: CategoryWithBehaviours[];
  studentIds: string[];
  /** Names the students in the toast and, for a whole class, on the Save button. */
  subject: string;
  isWholeClass: boolean;
  /** True once the teacher has changed the checklist of a whole-class log. */
  hasStudentChanges?: boolean;
  initialPolarity: Polarity | null;
  heading: ReactNode;
  /** Shown above the polarity toggle. */
  children?: ReactNode;
}

/** A behaviour saves on a tap, unless the log has a note, a time or a whole class to review. */
export function LogForm({
  library,
  studentIds,
  subject,
  isWholeClass,
  hasStudentChanges = false,
  initialPolarity,
  heading,
  children,
}: LogFormProps): ReactNode {
  const { clock } = useServices();
  const saveLog = useSaveLog();
  const [polarity, setPolarity] = useState(initialPolarity);
  const [selected, setSelected] = useState<BehaviourType | null>(null);
  // Each of these is null until the teacher opens its field.
  const [noteText, setNoteText] = useState<string | null>(null);
  const [occurredAt, setOccurredAt] = useState<WallClock | null>(null);
  const closeForm = useDiscardGuard(
    hasStudentChanges || !!noteText?.trim() || (occurredAt !== null && selected !== null),
  );

  const note = noteSchema.safeParse(noteText ?? '');
  const timeError =
    occurredAt === null ? undefined : validateOccurredAt(occurredAt, clock.getNow());
  const hasSaveButton = isWholeClass || noteText !== null || occurredAt !== null;
  const isValid = note.success && !timeError && studentIds.length > 0;

  const saveAction = useAsyncAction(async (behaviour: BehaviourType) => {
    await saveLog(
      {
        studentIds,
        isWholeClass: studentIds.length > 1,
        behaviour,
        occurredAt,
        note: note.data ?? null,
      },
      subject,
    );
    closeForm();
  });

  function changePolarity(newPolarity: Polarity): void {
    setPolarity(newPolarity);
    if (selected?.polarity !== newPolarity) setSelected(null);
  }

  const footer = (
    <>
      {saveAction.hasFailed && <SaveErrorNotice />}
      {hasSaveButton && !selected && (
        <Typography variant="secondary" color="textSecondary" isCentered>
          Choose a behaviour.
        </Typography>
      )}
      {hasSaveButton && (
        <Button
          label={isWholeClass ? `Save for ${subject}` : 'Save'}
          disabled={!selected || !isValid}
          isBusy={saveAction.isPending}
          onPress={() => selected && saveAction.run(selected)}
        />
      )}
    </>
  );

  return (
    <Sheet heading={heading} footer={(hasSaveButton || saveAction.hasFailed) && footer}>
      {children}
      <PolarityToggle value={polarity} onChange={changePolarity} />
      {(noteText === null || occurredAt === null) && (
        <View style={styles.options}>
          {noteText === null && (
            <Chip
              icon="create-outline"
              label="Add note"
              onPress={() => setNoteText('')}
              style={styles.option}
            />
          )}
          {occurredAt === null && (
            <Chip
              icon="time-outline"
              label="Now"
              onPress={() => setOccurredAt(toWallClock(clock.getNow()))}
              style={styles.option}
            />
          )}
        </View>
      )}
      {noteText !== null && (
        <NoteField
          autoFocus
          value={noteText}
          error={note.error?.issues[0]?.message}
          onChangeText={setNoteText}
        />
      )}
      {occurredAt !== null && (
        <OccurredAtFields value={occurredAt} error={timeError} onChange={setOccurredAt} />
      )}
      <BehaviourPicker
        library={library}
        polarity={polarity}
        selectedId={hasSaveButton ? (selected?.id ?? null) : undefined}
        onPress={hasSaveButton ? setSelected : saveAction.run}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, minWidth: '48%' },
});
