import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Trip } from '@/api/types';
import { useApiQuery } from '@/api/use-api-query';
import { useErrorToast } from '@/api/use-error-toast';
import { QueryView } from '@/components/query-view';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { mergeClasses } from '@/lib/class-names';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import { hasAccess } from '@/navigation/access';
import { useMember } from '@/session/use-session';

import { AssignmentList } from './assignment-list';
import {
  describeWarning,
  findSuggestedVehicleId,
  formatInterval,
  listAssignmentOptions,
  type AssignmentOption,
  type ResourceKind,
} from './assignment-options';
import { useTripMutation } from './use-trip-mutation';

const RESOURCE_KINDS = ['driver', 'vehicle'] as const;

type Selection = Record<ResourceKind, string | null>;

interface ResourceTabProps {
  kind: ResourceKind;
  selectedName: string | undefined;
  isActive: boolean;
  onPress: () => void;
}

function ResourceTab({ kind, selectedName, isActive, onPress }: ResourceTabProps): ReactElement {
  const { trips } = useText();
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      onPress={() => onPress()}
      className={mergeClasses(
        'flex-1 rounded-xl border-2 px-3 py-2 active:opacity-70',
        isActive ? 'border-primary bg-primary-tint' : 'border-border',
      )}
    >
      <Text variant="caption">{trips[kind]}</Text>
      <Text
        variant="rowTitle"
        color={selectedName ? 'foreground' : 'muted'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {selectedName ?? trips.assign.notChosen}
      </Text>
    </Pressable>
  );
}

/** The conflict that blocks the selection, or else its warnings. */
function SelectionNotice({ options }: { options: AssignmentOption[] }): ReactElement | null {
  const text = useText();
  const format = useFormat();
  const { assign, warnings } = text.trips;
  const busyOption = options.find((option) => option.conflict);
  if (busyOption?.conflict) {
    const { name, conflict } = busyOption;
    const message = assign.conflictMessage(name, conflict.trip_number, formatInterval(conflict, text, format));
    return <Banner tone="error" icon="event-busy" title={assign.conflict} message={message} />;
  }
  const messages = options.flatMap((option) => option.warnings).map((item) => describeWarning(item, text, format));
  if (messages.length === 0) return null;
  return <Banner tone="warning" icon="warning-amber" title={warnings.title} message={messages.join('\n')} />;
}

interface AssignSheetProps {
  trip: Trip;
  /** Preselected in place of the trip's current driver. */
  driverId?: string;
  /** Preselected in place of the trip's current vehicle. */
  vehicleId?: string;
  onClose: () => void;
}

export function AssignSheet({ trip, driverId, vehicleId, onClose }: AssignSheetProps): ReactElement {
  const text = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const isOwner = hasAccess(useMember(), 'owner');
  const showError = useErrorToast();
  const { assign } = text.trips;
  const path = { id: trip.id };
  const availability = useApiQuery('/trips/{id}/availability', { path }, { staleTime: 0 });
  const save = useTripMutation((api, { driver, vehicle }: Selection) =>
    api.put('/trips/{id}/assignment', { path, body: { driver_id: driver, vehicle_id: vehicle } }),
  );

  const [choices, setChoices] = useState<Partial<Selection>>({});
  const selection: Selection = {
    driver: driverId ?? trip.driver_id,
    vehicle: vehicleId ?? trip.vehicle_id ?? findSuggestedVehicleId(availability.data?.vehicles ?? [], trip),
    ...choices,
  };
  const [activeKind, setActiveKind] = useState<ResourceKind>(selection.driver && !trip.vehicle ? 'vehicle' : 'driver');
  const options = availability.data && listAssignmentOptions(availability.data, text);
  const findSelected = (kind: ResourceKind): AssignmentOption | undefined =>
    options?.[kind].find((option) => option.id === selection[kind]);
  const selectedOptions = RESOURCE_KINDS.flatMap((kind) => findSelected(kind) ?? []);
  const isRemoving = RESOURCE_KINDS.some((kind) => trip[kind] && selection[kind] === null);
  // A suggested vehicle is never assigned on its own.
  const hasChoice = Boolean(selection.driver ?? choices.vehicle ?? vehicleId);
  const canSubmit = options !== undefined && (hasChoice || isRemoving);

  function selectOption(id: string | null): void {
    setChoices({ ...choices, [activeKind]: id });
    const isFreeDriver = options?.driver.some((option) => option.id === id && !option.conflict);
    if (isFreeDriver && !(vehicleId ?? trip.vehicle_id)) setActiveKind('vehicle');
  }

  function openResourceForm(): void {
    onClose();
    if (activeKind === 'driver') navigation.navigate('MemberForm', { role: 'driver' });
    else navigation.navigate('VehicleForm');
  }

  function submit(): void {
    save.mutate(selection, {
      onSuccess: ({ status }) => {
        showToast('success', status === 'scheduled' ? assign.assigned : assign.saved);
        onClose();
      },
      onError: (error) => {
        showError(error);
        void availability.refetch();
      },
    });
  }

  const footer = (
    <>
      <SelectionNotice options={selectedOptions} />
      <Button
        label={isRemoving ? text.common.save : assign.submit}
        isDisabled={!canSubmit || selectedOptions.some((option) => option.conflict)}
        isLoading={save.isPending}
        onPress={submit}
      />
    </>
  );
  const subtitle = joinDetails(formatInterval(trip, text, format), trip.vehicle_type, text.common.passengers(trip.pax));
  return (
    <Sheet title={assign.title(trip.number)} subtitle={subtitle} layout="list" onClose={onClose} footer={footer}>
      <View role="tablist" className="flex-row gap-2 px-4 py-2">
        {RESOURCE_KINDS.map((kind) => (
          <ResourceTab
            key={kind}
            kind={kind}
            selectedName={findSelected(kind)?.name}
            isActive={kind === activeKind}
            onPress={() => setActiveKind(kind)}
          />
        ))}
      </View>
      <QueryView query={{ data: options, error: availability.error, refetch: availability.refetch }}>
        {(optionsByKind) => (
          <AssignmentList
            key={activeKind}
            kind={activeKind}
            options={optionsByKind[activeKind]}
            selectedId={selection[activeKind]}
            onSelect={selectOption}
            onAdd={activeKind === 'vehicle' || isOwner ? openResourceForm : undefined}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
