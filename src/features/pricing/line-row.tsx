import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { calculateLineAmount } from '@/lib/pricing';
import { useText } from '@/locales/use-text';

import type { LineValues } from './price-schema';

/** A parsed line with its amount. */
export function LineRow({ line, onPress }: { line: LineValues; onPress?: () => void }): ReactElement {
  const { pricing } = useText();
  const format = useFormat();
  return (
    <Row
      title={line.description}
      subtitle={pricing.qtyAtRate(format.number(line.qty), format.shortMoney(line.rate))}
      trailing={<Text variant="rowTitle">{format.shortMoney(calculateLineAmount(line))}</Text>}
      onPress={onPress}
    />
  );
}
