import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { describeEntry, type DescribedEntry, type EntryDescription } from './describe-entry';

export function useEntryDescriber(): (entry: DescribedEntry) => EntryDescription {
  const text = useText();
  const format = useFormat();
  return (entry) => describeEntry(entry, text, format);
}
