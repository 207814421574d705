import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

/** One scrolling line of independent chips that extends under the page padding. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
