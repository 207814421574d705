import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { listDueDocuments, type DocumentDates } from './document-expiry';

/** The expired and expiring documents of a list row. */
export function DueDocumentBadges({ dates }: { dates: DocumentDates }): ReactElement | null {
  const { documents, expiry } = useText().fleet;
  const format = useFormat();
  const dueDocuments = listDueDocuments(dates, format.localDate());
  if (dueDocuments.length === 0) return null;
  return (
    <View className="mt-1.5 items-start gap-1">
      {dueDocuments.map(({ field, status, expiryDate }) =>
        status === 'expired' ? (
          <Badge key={field} tone="error" icon="error-outline" label={expiry.documentExpired(documents[field])} />
        ) : (
          <Badge
            key={field}
            tone="warning"
            icon="schedule"
            label={expiry.documentExpiring(documents[field], format.date(expiryDate))}
          />
        ),
      )}
    </View>
  );
}
