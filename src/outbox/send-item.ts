import type { ApiClient } from '@/api/client';
import { ConnectionError } from '@/api/errors';
import type { Entry, Trip } from '@/api/types';
import type { PhotoFileAdapter } from '@/device/types';

import type { OutboxItem } from './outbox-item';

export type Acknowledgement =
  { kind: 'entry'; entry: Entry } | { kind: 'trip'; trip: Trip } | { kind: 'photo'; photoKey: string };

export class MissingPhotoError extends Error {}

export async function sendAction(api: ApiClient, item: OutboxItem): Promise<Acknowledgement> {
  const { client_id, created_at } = item;
  const path = { id: item.trip.id };

  switch (item.kind) {
    case 'entry': {
      const entry = await api.post('/trips/{id}/entries', { path, body: { ...item.payload, client_id, created_at } });
      assertAcknowledged(entry?.client_id === client_id);
      return { kind: 'entry', entry };
    }
    case 'status': {
      const trip = await api.post('/trips/{id}/status', { path, body: { ...item.payload, client_id, created_at } });
      assertAcknowledged(trip?.id === item.trip.id);
      return { kind: 'trip', trip };
    }
    case 'void': {
      const { entry_client_id, reason } = item.payload;
      const entry = await api.post('/trips/{id}/entries/{client_id}/void', {
        path: { ...path, client_id: entry_client_id },
        body: { reason },
      });
      assertAcknowledged(entry?.client_id === entry_client_id);
      return { kind: 'entry', entry };
    }
  }
}

export async function sendPhoto(
  api: ApiClient,
  photoFiles: Pick<PhotoFileAdapter, 'getFormPart'>,
  item: OutboxItem,
): Promise<Acknowledgement> {
  const file = item.photo_file && (await photoFiles.getFormPart(item.photo_file));
  if (!file) throw new MissingPhotoError(`Photo file ${item.photo_file} does not exist`);

  const body = new FormData();
  body.append('trip_id', item.trip.id);
  body.append('client_id', item.client_id);
  body.append('file', file);
  const media = await api.post('/media', { body });
  assertAcknowledged(Boolean(media?.photo_key));
  return { kind: 'photo', photoKey: media.photo_key };
}

/** A success status alone does not prove that the API stored the item: a proxy or a portal can send one too. */
function assertAcknowledged(isAcknowledged: boolean): void {
  if (!isAcknowledged) throw new ConnectionError('unexpected_response');
}
