import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';

import { drawQrCode } from './qr-code';
import { buildUpiLink } from './upi-link';
import { useDocumentContext } from './use-document-context';

const CODE_SIZE = 184;

interface UpiQrCodeProps {
  amount: string;
  /** Shown in the payer's app and in the bank statement. */
  note: string;
}

/** A code that pays the organization. It is drawn on the phone, and showing it records no payment. */
export function UpiQrCode({ amount, note }: UpiQrCodeProps): ReactElement | null {
  const { text, format, organization } = useDocumentContext();
  const link = buildUpiLink(organization, amount, note);
  const drawing = useMemo(() => (link ? drawQrCode(link) : null), [link]);
  if (!drawing) return null;

  const { upi } = text.documents;
  return (
    <View className="items-center gap-0.5 rounded-2xl border border-border bg-background p-3">
      {/* Scanners need dark modules on a light ground, in the dark theme too. */}
      <View accessible role="img" aria-label={upi.label(format.money(amount))} className="mb-1.5 rounded-xl bg-white">
        <Svg width={CODE_SIZE} height={CODE_SIZE} viewBox={`0 0 ${drawing.size} ${drawing.size}`}>
          <Path d={drawing.path} fill="black" />
        </Svg>
      </View>
      <Text variant="rowTitle" className="text-center">
        {upi.scanToPay(format.money(amount))}
      </Text>
      <Text variant="caption" className="text-center">
        {organization.upi_address}
      </Text>
      <Text variant="caption" className="text-center">
        {upi.confirmReceipt}
      </Text>
    </View>
  );
}
