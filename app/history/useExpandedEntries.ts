import { useCallback, useState } from 'react';

interface ExpandedEntries {
  expandedKeys: string[];
  toggleEntry(key: string): void;
}

/** Held by the list, because a virtualised row loses its own state when it leaves the window. */
export function useExpandedEntries(): ExpandedEntries {
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const toggleEntry = useCallback(
    (key: string) =>
      setExpandedKeys((keys) =>
        keys.includes(key) ? keys.filter((otherKey) => otherKey !== key) : [...keys, key],
      ),
    [],
  );
  return { expandedKeys, toggleEntry };
}
