import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { classifyExpiry, type DocumentField } from './document-expiry';

const DOCUMENT_ICONS: Record<DocumentField, IconName> = {
  insurance_expiry: 'verified-user',
  permit_expiry: 'description',
  fitness_expiry: 'build',
  pollution_expiry: 'eco',
  licence_expiry: 'badge',
};

const STATUS_TONES = { valid: 'success', expiring: 'warning', expired: 'error' } as const;

interface DocumentRowProps {
  field: DocumentField;
  expiryDate: string | null;
  /** Replaces the name of the document. */
  title?: string;
  onPress: () => void;
}

export function DocumentRow({ field, expiryDate, title, onPress }: DocumentRowProps): ReactElement {
  const { documents, expiry } = useText().fleet;
  const format = useFormat();
  const rowProps = { title: title ?? documents[field], icon: DOCUMENT_ICONS[field], onPress };
  if (!expiryDate) return <Row {...rowProps} tone="muted" subtitle={expiry.notRecorded} />;

  const { status, remainingDayCount } = classifyExpiry(expiryDate, format.localDate());
  const describeDate = status === 'expired' ? expiry.expiredAfter : expiry.validUntil;
  const statusLabel = status === 'expiring' ? expiry.daysLeft(remainingDayCount) : expiry[status];
  return (
    <Row
      {...rowProps}
      tone={STATUS_TONES[status]}
      subtitle={describeDate(format.fullDate(expiryDate))}
      trailing={<Badge tone={STATUS_TONES[status]} label={statusLabel} />}
    />
  );
}
