import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';

export function CustomerRow({
  customer,
  onPress,
}: {
  customer: Schemas['Contact'];
  onPress: () => void;
}): ReactElement {
  return (
    <RowGroup>
      <Row
        title={customer.name}
        subtitle={customer.phone}
        leading={<Avatar name={customer.name} />}
        onPress={onPress}
      />
    </RowGroup>
  );
}
