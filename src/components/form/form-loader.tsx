import type { ReactElement } from 'react';

import { QueryView, type QueryState } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { ListSkeleton } from '@/components/ui/skeleton';

interface FormLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Renders the whole form screen. */
  children: (data: Data) => ReactElement;
}

/** Shows a screen's loading or error state until the data that its form starts from is at hand. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<ListSkeleton shape="field" />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
