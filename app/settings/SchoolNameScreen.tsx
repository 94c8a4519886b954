import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/QueryView';
import { SaveFooter } from '@/components/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { schoolNameSchema } from '@/domain/schoolDetails';
import { useSettings } from '@/queries/settings';

import { useSettingsForm } from './useSettingsForm';

const TITLE = 'Your school';

function SchoolNameForm({ schoolName }: { schoolName: string }): ReactNode {
  const { form, saveAction } = useSettingsForm(schoolNameSchema, { schoolName });
  return (
    <Screen title={TITLE} footer={<SaveFooter action={saveAction} />}>
      <TextField
        label="School name"
        placeholder="e.g. Riverside Academy"
        hint="Shown on your reports. Leave it empty to show no name."
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => saveAction.run()}
        {...form.bindField('schoolName')}
      />
    </Screen>
  );
}

export function SchoolNameScreen(): ReactNode {
  return (
    <QueryScreen title={TITLE} query={useSettings()}>
      {({ schoolName }) => <SchoolNameForm schoolName={schoolName} />}
    </QueryScreen>
  );
}
