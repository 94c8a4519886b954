import { useMemo, useState, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { MAX_IMPORT_NAME_COUNT, parseRoster } from '@/domain/roster';
import { decodeRoster, type LegacyEncoding } from '@/domain/rosterFile';
import type { ColumnMapping } from '@/domain/rosterMapping';

import { ColumnSelector } from './ColumnSelector';
import { EncodingSelector } from './EncodingSelector';
import { AMBIGUITY_MESSAGES, REJECTION_MESSAGES } from './messages';
import { NoNamesScreen } from './NoNamesScreen';
import { RosterPreview, type Destination } from './RosterPreview';
import type { RosterSource } from './rosterSource';
import { useBackOverride } from './useBackOverride';

const NO_NAMES_MESSAGE = {
  title: 'No names found',
  message: 'Put one student on each line, or use a list that has a column of names.',
};

interface TextImportStepProps {
  source: RosterSource;
  destination: Destination;
  onBack(): void;
}

/** Parses pasted text or a file with the encoding and columns that the teacher selects. */
export function TextImportStep({ source, destination, onBack }: TextImportStepProps): ReactNode {
  const [encoding, setEncoding] = useState<LegacyEncoding | null>(null);
  const [selectedMapping, setSelectedMapping] = useState<ColumnMapping>();
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  useBackOverride(isEditingColumns ? () => setIsEditingColumns(false) : onBack);

  const roster = useMemo(() => {
    const text = source.file && encoding ? decodeRoster(source.file.bytes, encoding) : source.text;
    return parseRoster(text, selectedMapping);
  }, [source, encoding, selectedMapping]);
  const ambiguityMessage = roster.ambiguity && AMBIGUITY_MESSAGES[roster.ambiguity];
  const backLabel = source.file ? 'Choose another list' : 'Edit the list';

  if (roster.columns.length === 0)
    return <NoNamesScreen {...(ambiguityMessage ?? NO_NAMES_MESSAGE)} backLabel={backLabel} />;
  if (roster.students.length > MAX_IMPORT_NAME_COUNT)
    return <NoNamesScreen {...REJECTION_MESSAGES.tooManyNames} backLabel={backLabel} />;

  const ambiguityNotice = ambiguityMessage && (
    <Notice {...ambiguityMessage} tone="premium" icon="help-circle" />
  );
  if (isEditingColumns || roster.columnMapping === null) {
    return (
      <ColumnSelector
        columns={roster.columns}
        initialMapping={roster.columnMapping}
        notice={!isEditingColumns && ambiguityNotice}
        onSubmit={(mapping) => {
          setSelectedMapping(mapping);
          setIsEditingColumns(false);
        }}
      />
    );
  }
  return (
    <RosterPreview
      entries={roster.entries}
      sourceName={source.file?.name}
      destination={destination}
      onEditColumns={roster.columns.length > 1 ? () => setIsEditingColumns(true) : undefined}
    >
      <EncodingSelector
        source={source}
        columnMapping={roster.columnMapping}
        encoding={encoding}
        onChange={setEncoding}
      />
      {ambiguityNotice}
    </RosterPreview>
  );
}
