import { useState, type ReactElement } from 'react';

import { getQueryKey } from '@/api/query-keys';
import type { Schemas } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useApiQuery } from '@/api/use-api-query';
import { useErrorToast } from '@/api/use-error-toast';
import { HeaderFigure } from '@/components/header-figure';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { ScrollPage } from '@/components/scroll-page';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { showToast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { VEHICLE_DOCUMENT_FIELDS } from './document-expiry';
import { DocumentRow } from './document-row';
import { RecentTrips } from './recent-trips';
import { VehicleDeactivationSheet } from './vehicle-deactivation-sheet';

function ActivationButton({ vehicle }: { vehicle: Schemas['Vehicle'] }): ReactElement {
  const labels = useText().fleet.vehicles;
  const showError = useErrorToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const path = { id: vehicle.id };
  const update = useApiMutation((api, active: boolean) => api.patch('/vehicles/{id}', { path, body: { active } }), {
    getUpdatedKey: () => getQueryKey('/vehicles/{id}', { path }),
  });

  const setActive = (active: boolean): void =>
    update.mutate(active, {
      onSuccess: () => {
        setIsSheetOpen(false);
        showToast('success', active ? labels.reactivated : labels.deactivated);
      },
      onError: showError,
    });

  return (
    <>
      {vehicle.active ? (
        <Button variant="destructive" label={labels.deactivate} onPress={() => setIsSheetOpen(true)} />
      ) : (
        <Button label={labels.reactivate} isLoading={update.isPending} onPress={() => setActive(true)} />
      )}
      {isSheetOpen && (
        <VehicleDeactivationSheet
          vehicle={vehicle}
          isSaving={update.isPending}
          onConfirm={() => setActive(false)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function VehicleDetailScreen({ route, navigation }: ScreenPropsOf<'VehicleDetail'>): ReactElement {
  const { vehicleId } = route.params;
  const { fleet, common } = useText();
  const labels = fleet.vehicles;
  const format = useFormat();
  const query = useApiQuery('/vehicles/{id}', { path: { id: vehicleId } });
  const editVehicle = (): void => navigation.navigate('VehicleForm', { vehicleId });

  return (
    <Screen
      title={query.data?.reg_no ?? labels.title}
      subtitle={query.data && joinDetails(query.data.type, common.seats(query.data.seats))}
      actions={query.data && <IconButton icon="edit" variant="header" label={labels.edit} onPress={editVehicle} />}
      headerContent={
        query.data && <HeaderFigure label={labels.odometer} value={format.distance(query.data.odometer_km)} />
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton shape="group" />}>
        {(vehicle) => (
          <ScrollPage onRefresh={query.refetch}>
            {!vehicle.active && (
              <Banner tone="muted" icon="block" title={labels.inactiveTitle} message={labels.inactiveMessage} />
            )}
            <SectionHeader title={labels.documents} />
            <RowGroup>
              {VEHICLE_DOCUMENT_FIELDS.map((field) => (
                <DocumentRow key={field} field={field} expiryDate={vehicle[field]} onPress={editVehicle} />
              ))}
            </RowGroup>
            <RecentTrips vehicleId={vehicleId} />
            <ActivationButton vehicle={vehicle} />
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}
