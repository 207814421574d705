import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Divider, RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { VirtualList } from '@/components/ui/virtual-list';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

type ExpiringDocument = Schemas['ExpiringDocument'];

const MAX_FITTED_ROW_COUNT = 8;

interface DocumentsRowProps {
  /** Earliest expiry first. */
  documents: ExpiringDocument[];
  today: string;
}

function getDocumentKey({ holder_id, kind }: ExpiringDocument): string {
  return `${holder_id}:${kind}`;
}

/** One expiring document, or the number of them with a sheet that lists each. */
export function DocumentsRow({ documents, today }: DocumentsRowProps): ReactElement | null {
  const text = useText().dashboard.documents;
  const format = useFormat();
  const { navigate } = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openHolder = ({ kind, holder_id }: ExpiringDocument): void => {
    setIsSheetOpen(false);
    if (kind === 'licence') navigate('DriverDetail', { memberId: holder_id });
    else navigate('VehicleDetail', { vehicleId: holder_id });
  };

  const renderDocument = (document: ExpiringDocument): ReactElement => {
    const isExpired = document.expiry_date < today;
    return (
      <Row
        icon={document.kind === 'licence' ? 'badge' : 'directions-car'}
        tone={isExpired ? 'error' : 'warning'}
        title={text.names[document.kind](document.holder_name)}
        subtitle={(isExpired ? text.expiredOn : text.expiresOn)(format.date(document.expiry_date))}
        onPress={() => openHolder(document)}
      />
    );
  };

  const [first] = documents;
  if (!first) return null;
  if (documents.length === 1) return renderDocument(first);

  const isLongList = documents.length > MAX_FITTED_ROW_COUNT;
  const expiredCount = documents.filter((document) => document.expiry_date < today).length;
  return (
    <>
      <Row
        icon="event-busy"
        tone={expiredCount > 0 ? 'error' : 'warning'}
        title={text.count(documents.length)}
        subtitle={
          expiredCount > 0 ? text.expiredCount(expiredCount) : text.firstExpiresOn(format.date(first.expiry_date))
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={text.title} layout={isLongList ? 'list' : 'form'} onClose={() => setIsSheetOpen(false)}>
          {isLongList ? (
            <VirtualList
              data={documents}
              keyExtractor={getDocumentKey}
              renderItem={({ item }) => renderDocument(item)}
              ItemSeparatorComponent={Divider}
            />
          ) : (
            <RowGroup>
              {documents.map((document) => (
                <Fragment key={getDocumentKey(document)}>{renderDocument(document)}</Fragment>
              ))}
            </RowGroup>
          )}
        </Sheet>
      )}
    </>
  );
}
