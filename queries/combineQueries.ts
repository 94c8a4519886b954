export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

type CombinedData<Queries extends Record<string, QueryState<unknown>>> = {
  [Name in keyof Queries]: NonNullable<Queries[Name]['data']>;
};

/** Merges queries into one. Its data is undefined while any loads, and null if any is null. */
export function combineQueries<Queries extends Record<string, QueryState<unknown>>>(
  queries: Queries,
): QueryState<CombinedData<Queries> | null> {
  const states = Object.values(queries);
  const combined = {
    isError: states.some((state) => state.isError),
    refetch: () => states.forEach((state) => state.refetch()),
  };
  if (states.some((state) => state.data === undefined)) return { ...combined, data: undefined };
  if (states.some((state) => state.data === null)) return { ...combined, data: null };
  const entries = Object.entries(queries).map(([name, state]) => [name, state.data]);
  return { ...combined, data: Object.fromEntries(entries) };
}
