import type { ReactElement } from 'react';

import type { Trip } from '@/api/types';
import type { AddedEntryType } from '@/features/entries/entry-rules';
import { EntrySheet } from '@/features/entries/entry-sheet';
import type { FormDraft } from '@/features/entries/form-photo-field';

import { AssignSheet } from './assign-sheet';
import { CancelTripSheet } from './cancel-trip-sheet';
import { CancellationFeeSheet } from './cancellation-fee-sheet';
import { CloseTripSheet } from './close-trip-sheet';
import { CorrectOdometerSheet } from './correct-odometer-sheet';
import { EndTripSheet } from './end-trip-sheet';
import { StartTripSheet } from './start-trip-sheet';

const STATUS_AND_OFFICE_SHEETS = {
  start: StartTripSheet,
  end: EndTripSheet,
  assign: AssignSheet,
  correction: CorrectOdometerSheet,
  cancel: CancelTripSheet,
  cancellationFee: CancellationFeeSheet,
  close: CloseTripSheet,
};

type NonEntrySheetName = keyof typeof STATUS_AND_OFFICE_SHEETS;
export type TripSheetName = NonEntrySheetName | AddedEntryType;

function isNonEntrySheet(name: TripSheetName): name is NonEntrySheetName {
  return name in STATUS_AND_OFFICE_SHEETS;
}

interface OpenSheetProps {
  name: TripSheetName;
  trip: Trip;
  draft?: FormDraft;
  onClose: () => void;
}

/** The open sheet of Trip Detail. */
export function OpenSheet({ name, ...sheetProps }: OpenSheetProps): ReactElement {
  if (!isNonEntrySheet(name)) return <EntrySheet initialType={name} {...sheetProps} />;
  const NamedSheet = STATUS_AND_OFFICE_SHEETS[name];
  return <NamedSheet {...sheetProps} />;
}
