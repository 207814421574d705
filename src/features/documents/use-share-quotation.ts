import type { Schemas } from '@/api/types';

import { buildQuotationPdf } from './pdf/quotation-pdf';
import { usePdfContext } from './use-pdf-context';
import { useShare } from './use-share';

export function useShareQuotation(): { shareQuotation: (quotation: Schemas['Quotation']) => void; isSharing: boolean } {
  const context = usePdfContext();
  const { share, isSharing } = useShare();
  return {
    shareQuotation: (quotation) => share((sharing) => sharing.sharePdf(buildQuotationPdf(context, quotation))),
    isSharing,
  };
}
