import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { CallButton } from '@/components/call-button';
import { Banner } from '@/components/ui/banner';
import { Card, RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { getStateName, usesGst } from '@/lib/gst';
import { useText } from '@/locales/use-text';
import { useOrganization } from '@/session/use-session';

type Customer = Schemas['Customer'];

function CustomerDetails({ customer }: { customer: Customer }): ReactElement | null {
  const text = useText();
  const { customers } = text;
  const { currency } = useOrganization();
  const stateName = customer.state_code && getStateName(text, customer.state_code);
  const details = [
    { label: customers.email, value: customer.email },
    { label: usesGst(currency) ? customers.gstin : customers.taxId, value: customer.tax_id },
    { label: customers.address, value: [customer.address, stateName].filter(Boolean).join('\n') },
    { label: customers.notes, value: customer.notes },
  ].filter(({ value }) => value);

  if (details.length === 0) return null;
  return (
    <Card className="gap-3">
      {details.map(({ label, value }) => (
        <View key={label}>
          <Text variant="caption">{label}</Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Card>
  );
}

/** How to reach a customer, and what they owe. */
export function CustomerOverview({ customer }: { customer: Customer }): ReactElement {
  const { customers } = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const dueAmount = customer.due_amount ?? '0';
  const hasDues = Big(dueAmount).gt(0);

  return (
    <>
      {customer.archived && (
        <Banner tone="muted" icon="archive" title={customers.archived} message={customers.archivedHint} />
      )}
      <RowGroup>
        <Row
          icon="smartphone"
          title={customer.phone}
          subtitle={customers.phone}
          trailing={<CallButton name={customer.name} phone={customer.phone} />}
        />
        <Row
          icon="account-balance-wallet"
          tone={hasDues ? 'warning' : 'success'}
          title={format.money(dueAmount)}
          subtitle={customers.totalDue}
          onPress={hasDues ? () => navigation.navigate('CustomerDues', { customerId: customer.id }) : undefined}
        />
      </RowGroup>
      <CustomerDetails customer={customer} />
    </>
  );
}
