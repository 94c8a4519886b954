import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAsyncAction } from '@/components/hooks/useAsyncAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useShowDialog } from '@/contexts/dialog';
import { useServices } from '@/contexts/services';
import { formatClassDetails, type SchoolClass } from '@/domain/schoolClass';

import { REJECTION_MESSAGES } from './messages';
import {
  createSource,
  pickSource,
  type RosterSource,
  type SourceRejection,
  type SourceResult,
} from './rosterSource';

interface SourceStepProps {
  schoolClass: SchoolClass;
  pastedText: string;
  onChangeText(text: string): void;
  onSubmit(source: RosterSource): void;
  /** Undefined when there is no other class. */
  onCopyClass?(): void;
}

export function SourceStep({
  schoolClass,
  pastedText,
  onChangeText,
  onSubmit,
  onCopyClass,
}: SourceStepProps): ReactNode {
  const { documentPicker } = useServices();
  const showDialog = useShowDialog();
  const [showsErrors, setShowsErrors] = useState(false);
  const isEmpty = pastedText.trim() === '';
  useDiscardGuard(!isEmpty);

  function showRejection(rejection: SourceRejection): void {
    void showDialog({ ...REJECTION_MESSAGES[rejection], actions: [], dismissLabel: 'OK' });
  }

  function handleResult(result: SourceResult): void {
    if ('source' in result) onSubmit(result.source);
    else showRejection(result.rejection);
  }

  function submitText(): void {
    if (isEmpty) setShowsErrors(true);
    else handleResult(createSource(pastedText));
  }

  const pickAction = useAsyncAction(
    async () => {
      const result = await pickSource(documentPicker);
      if (result) handleResult(result);
    },
    () => showRejection('unreadable'),
  );

  return (
    <Screen
      title="Add students"
      subtitle={formatClassDetails(schoolClass)}
      footer={<Button label="Preview" onPress={submitText} isBusy={pickAction.isPending} />}
    >
      <TextField
        label="Paste or type names"
        placeholder={'Aisha Khan\nBen Carter\nChloé Martin'}
        hint="One on each line, or straight from a spreadsheet."
        error={showsErrors && isEmpty ? 'Paste or type at least one name.' : undefined}
        value={pastedText}
        onChangeText={onChangeText}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        spellCheck={false}
        style={styles.input}
      />
      <RowGroup
        title="Or use a list you already have"
        footnote="Only names are saved. Birth dates, emails and everything else are left behind."
      >
        <ListRow
          icon="document-text-outline"
          title="Pick a file"
          subtitle="CSV or text"
          onPress={pickAction.run}
        />
        {onCopyClass && (
          <ListRow
            icon="copy-outline"
            title="Copy from another class"
            subtitle="For a new year or a change of set"
            onPress={onCopyClass}
          />
        )}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 168 } });
