import type { UseQueryResult } from '@tanstack/react-query';

import type { ResponseBody } from '@/api/types';
import { useApiQuery } from '@/api/use-api-query';

/** The last-used tax rate, recent places and the fleet's vehicle types. */
export function useBookingDefaults(): UseQueryResult<ResponseBody<'get', '/booking-defaults'>> {
  return useApiQuery('/booking-defaults');
}
