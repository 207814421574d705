import { confirmAction } from '@/components/ui/dialog';
import { getText } from '@/locales/use-text';
import type { Tracker } from '@/tracking/tracker';

/** Google Play requires the app's own disclosure before the system's permission prompt. */
export async function requestLocationWithDisclosure(tracker: Tracker): Promise<void> {
  if (await confirmAction(getText().location.disclosure)) await tracker.requestPermission();
}
