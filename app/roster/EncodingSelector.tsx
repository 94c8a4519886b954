import { useMemo, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { RadioRow } from '@/components/ui/SelectionRows';
import { parseRoster } from '@/domain/roster';
import { decodeRoster, type LegacyEncoding } from '@/domain/rosterFile';
import type { ColumnMapping } from '@/domain/rosterMapping';
import { isGarbled } from '@/domain/rosterNames';
import { formatStudentName } from '@/domain/student';

import type { RosterSource } from './rosterSource';

const ENCODINGS: { value: LegacyEncoding; label: string }[] = [
  { value: 'windows-1252', label: 'Western European' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'macintosh', label: 'Mac' },
];

const SAMPLE_COUNT = 3;
const NON_ASCII = /[^ -~]/;

type EncodingOption = (typeof ENCODINGS)[number] & { sample: string };

function listNames(text: string, columnMapping: ColumnMapping): string[] {
  // A row that starts unticked can still be added, so its name counts too.
  return parseRoster(text, columnMapping).entries.flatMap(({ name, exclusion }) =>
    name && exclusion !== 'heading' ? [formatStudentName(name)] : [],
  );
}

/** Returns null if every name is readable, and no options if decoding is not the cause. */
function listOptions(
  { text, file }: RosterSource,
  mapping: ColumnMapping,
): EncodingOption[] | null {
  if (!isGarbled(text)) return null;
  const garbledNames = listNames(text, mapping).filter(isGarbled);
  if (garbledNames.length === 0) return null;
  if (!file || !garbledNames.some((name) => name.includes('\uFFFD'))) return [];

  const options = ENCODINGS.map((encoding) => {
    const names = listNames(decodeRoster(file.bytes, encoding.value), mapping);
    const samples = names.filter((name) => NON_ASCII.test(name)).slice(0, SAMPLE_COUNT);
    return { ...encoding, sample: samples.join(', ') };
  });
  // The bytes of a stored replacement character read as "ï¿½", or stay as it after a byte-order mark.
  return /\uFFFD|ï¿½/.test(options[0]?.sample ?? '') ? [] : options;
}

interface EncodingSelectorProps {
  source: RosterSource;
  columnMapping: ColumnMapping;
  encoding: LegacyEncoding | null;
  onChange(encoding: LegacyEncoding): void;
}

/** Explains unreadable letters, and shows the affected names in each encoding. */
export function EncodingSelector({
  source,
  columnMapping,
  encoding,
  onChange,
}: EncodingSelectorProps): ReactNode {
  const options = useMemo(() => listOptions(source, columnMapping), [source, columnMapping]);
  if (options === null) return null;
  if (options.length === 0) {
    return (
      <Notice
        tone="negative"
        title="Some letters couldn’t be read"
        message="They were damaged before the list got here. Retype those names, or export the list again as CSV UTF-8."
      />
    );
  }
  return (
    <>
      {encoding === null && (
        <Notice
          tone="negative"
          title="Some letters couldn’t be read"
          message="Older Excel files don’t say which alphabet they use. Choose the one that looks right."
        />
      )}
      <RowGroup footnote="None of them right? Save the file as CSV UTF-8 and pick it again.">
        {options.map(({ value, label, sample }) => (
          <RadioRow
            key={value}
            title={label}
            subtitle={sample}
            isChecked={value === encoding}
            onSelect={() => onChange(value)}
          />
        ))}
      </RowGroup>
    </>
  );
}
