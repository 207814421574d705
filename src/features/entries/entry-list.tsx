import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Trip } from '@/api/types';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { useRefresh } from '@/hooks/use-refresh';
import type { TimelineEntry } from '@/outbox/use-timeline';

import { ArrivalHighlight } from './arrival-highlight';
import { EntryDetailSheet } from './entry-detail-sheet';
import { EntryRow } from './entry-row';
import type { EntrySection } from './entry-sections';

export type EntryListItem =
  | { kind: 'heading'; key: string; section: EntrySection }
  | { kind: 'entry'; key: string; entry: TimelineEntry; isLast: boolean };

function flattenSections(sections: EntrySection[]): EntryListItem[] {
  return sections.flatMap((section): EntryListItem[] => [
    ...(section.title === null ? [] : [{ kind: 'heading', key: section.title, section } as const]),
    ...section.entries.map(
      (entry, index) =>
        ({ kind: 'entry', key: entry.client_id, entry, isLast: index === section.entries.length - 1 }) as const,
    ),
  ]);
}

function SectionHeading({ section, isProminent }: { section: EntrySection; isProminent: boolean }): ReactElement {
  const textProps = isProminent ? ({ variant: 'rowTitle' } as const) : ({ variant: 'label', color: 'muted' } as const);
  return (
    <View className="gap-1 pb-2 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" {...textProps}>
          {section.title}
        </Text>
        <Text {...textProps}>{section.summary}</Text>
      </View>
      {section.entries.length === 0 && <Text color="muted">{section.emptyText}</Text>}
    </View>
  );
}

interface EntryListProps {
  trip: Trip;
  sections: EntrySection[];
  /** `timeline` joins the rows with a rail. `ledger` dates each row and stresses the headings. */
  variant: 'timeline' | 'ledger';
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh: () => unknown;
  onLoad?: () => void;
  onLayout?: ViewProps['onLayout'];
  ref?: Ref<FlashListRef<EntryListItem>>;
}

/** A virtualized list of a trip's entries. A row opens the entry's details. */
export function EntryList({
  trip,
  sections,
  variant,
  header,
  footer,
  empty,
  onRefresh,
  onLoad,
  onLayout,
  ref,
}: EntryListProps): ReactElement {
  const refresh = useRefresh(onRefresh);
  const items = useMemo(() => flattenSections(sections), [sections]);
  const [shownKeys] = useState(() => new Set(items.map((item) => item.key)));
  const [openClientId, setOpenClientId] = useState<string | null>(null);
  const openItem = items.find((item) => item.key === openClientId);

  const renderItem = ({ item }: { item: EntryListItem }): ReactElement =>
    item.kind === 'heading' ? (
      <SectionHeading section={item.section} isProminent={variant === 'ledger'} />
    ) : (
      <ArrivalHighlight itemKey={item.key} shownKeys={shownKeys}>
        <EntryRow
          entry={item.entry}
          hasRail={variant === 'timeline' && !item.isLast}
          showsDate={variant === 'ledger'}
          onPress={(entry) => setOpenClientId(entry.client_id)}
        />
      </ArrivalHighlight>
    );

  return (
    <>
      <VirtualList
        ref={ref}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={empty}
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 12 }}
        onLoad={onLoad}
        onLayout={onLayout}
        {...refresh}
      />
      {openItem?.kind === 'entry' && (
        <EntryDetailSheet trip={trip} entry={openItem.entry} onClose={() => setOpenClientId(null)} />
      )}
    </>
  );
}
