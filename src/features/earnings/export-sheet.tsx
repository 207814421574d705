import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useApiMutation } from '@/api/use-api-mutation';
import { useErrorToast } from '@/api/use-error-toast';
import { RowGroup } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useDevice } from '@/device/context';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';
import { useColors } from '@/theme/use-colors';

import { formatRange, type DateRange } from './period';

type ExportKind = 'trips' | 'entries' | 'invoices';

const EXPORTS: { kind: ExportKind; icon: IconName }[] = [
  { kind: 'trips', icon: 'route' },
  { kind: 'entries', icon: 'payments' },
  { kind: 'invoices', icon: 'receipt-long' },
];

export function ExportSheet({ range, onClose }: { range: DateRange; onClose: () => void }): ReactElement {
  const { common, earnings } = useText();
  const format = useFormat();
  const colors = useColors();
  const showError = useErrorToast();
  const { sharing } = useDevice();

  const share = useApiMutation(async (api, kind: ExportKind) => {
    const content = await api.download('/exports/{kind}', { path: { kind }, query: range });
    await sharing.shareFile({ fileName: `${kind}_${range.from}_${range.to}.csv`, mimeType: 'text/csv', content });
  });
  const startExport = (kind: ExportKind): void => {
    if (!share.isPending) share.mutate(kind, { onError: showError });
  };

  return (
    <Sheet title={earnings.export.title} subtitle={formatRange(range, format)} onClose={onClose}>
      <RowGroup>
        {EXPORTS.map(({ kind, icon }) => (
          <Row
            key={kind}
            icon={icon}
            {...earnings.export.kinds[kind]}
            trailing={
              share.isPending && share.variables === kind ? (
                <ActivityIndicator aria-label={common.loading} color={colors.primary} />
              ) : (
                <Icon name="ios-share" color="muted" />
              )
            }
            onPress={() => startExport(kind)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
