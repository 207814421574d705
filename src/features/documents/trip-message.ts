import type { Trip } from '@/api/types';

import type { DocumentContext } from './document-context';

/** Returns the text that tells a customer who picks them up, when and in what. */
export function buildTripMessage({ text, format, organization }: DocumentContext, trip: Trip): string {
  const { documents } = text;
  const lines: [label: string, ...values: (string | undefined)[]][] = [
    [documents.message.pickupTime, format.dateTime(trip.start_at)],
    [documents.pickup, trip.pickup],
    [documents.drop, trip.drop],
    [documents.driver, trip.driver?.name, trip.driver?.phone],
    [documents.vehicle, trip.vehicle?.reg_no, trip.vehicle?.type],
    [documents.message.office, organization.phone],
  ];
  return [
    documents.message.heading(trip.number, organization.name),
    '',
    ...lines
      .filter(([, firstValue]) => firstValue)
      .map(([label, ...values]) => documents.message.line(label, values.filter(Boolean).join(', '))),
  ].join('\n');
}
