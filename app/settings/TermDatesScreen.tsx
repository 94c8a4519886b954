import { useState, type ReactNode } from 'react';

import type { TextFieldBinding } from '@/components/hooks/useForm';
import { QueryScreen } from '@/components/QueryView';
import { SaveFooter } from '@/components/SaveFooter';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { termDatesSchema } from '@/domain/schoolDetails';
import type { Settings } from '@/domain/settings';
import { useSettings } from '@/queries/settings';

import { useSettingsForm } from './useSettingsForm';

const TITLE = 'Term dates';

function DateField({ label, field }: { label: string; field: TextFieldBinding }): ReactNode {
  return (
    <DateTimeField
      mode="date"
      label={label}
      value={field.value || null}
      error={field.error}
      onChange={field.onChangeText}
    />
  );
}

function TermDatesForm({ settings }: { settings: Settings }): ReactNode {
  const { form, saveAction } = useSettingsForm(termDatesSchema, {
    termStart: settings.termStart ?? '',
    termEnd: settings.termEnd ?? '',
  });
  // Part of each field's key: a remount closes a picker that still shows the cleared date.
  const [clearCount, setClearCount] = useState(0);
  const startField = form.bindField('termStart');
  const endField = form.bindField('termEnd');

  function clearDates(): void {
    startField.onChangeText('');
    endField.onChangeText('');
    setClearCount(clearCount + 1);
  }

  return (
    <Screen title={TITLE} footer={<SaveFooter action={saveAction} />}>
      <Typography color="textSecondary">
        Summaries, heatmaps and reports use these dates for “This term”. Both days are included.
      </Typography>
      <DateField key={`start ${clearCount}`} label="First day" field={startField} />
      <DateField key={`end ${clearCount}`} label="Last day" field={endField} />
      {(startField.value !== '' || endField.value !== '') && (
        <Button label="Clear dates" variant="plain" onPress={clearDates} />
      )}
    </Screen>
  );
}

export function TermDatesScreen(): ReactNode {
  return (
    <QueryScreen title={TITLE} query={useSettings()}>
      {(settings) => <TermDatesForm settings={settings} />}
    </QueryScreen>
  );
}
