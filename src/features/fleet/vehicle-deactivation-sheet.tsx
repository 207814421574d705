import type { ComponentProps, ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useText } from '@/locales/use-text';

import { DeactivationSheet } from './deactivation-sheet';

type SheetProps = Pick<ComponentProps<typeof DeactivationSheet>, 'isSaving' | 'onConfirm' | 'onClose'>;

export function VehicleDeactivationSheet({
  vehicle,
  ...sheetProps
}: SheetProps & { vehicle: Schemas['Vehicle'] }): ReactElement {
  const { deactivation, vehicles } = useText().fleet;
  return (
    <DeactivationSheet
      title={deactivation.title(vehicle.reg_no)}
      message={vehicles.deactivateMessage}
      confirmLabel={deactivation.confirm}
      tripFilter={{ vehicle_id: vehicle.id }}
      {...sheetProps}
    />
  );
}
