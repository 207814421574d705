import { useState } from 'react';

import { normalizeDigits } from '@/lib/parse-decimal';

import { useDebouncedValue } from './use-debounced-value';

interface Search {
  /** The props of the search field. */
  field: { value: string; onChange: (value: string) => void };
  /** The API's `q`: the text once typing pauses, or undefined when it is blank. */
  query: string | undefined;
}

export function useSearch(initialValue = ''): Search {
  const [value, onChange] = useState(initialValue);
  const query = useDebouncedValue(normalizeDigits(value).trim());
  return { field: { value, onChange }, query: query === '' ? undefined : query };
}
