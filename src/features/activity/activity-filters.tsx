import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useApiQuery } from '@/api/use-api-query';
import { useErrorToast } from '@/api/use-error-toast';
import { useFullList } from '@/api/use-full-list';
import { ChipRow } from '@/components/ui/chip-row';
import { Chip } from '@/components/ui/chips';
import { OptionSheet } from '@/components/ui/option-sheet';
import { getMemberName } from '@/lib/member-name';
import { useText } from '@/locales/use-text';
import type { MemberParamList } from '@/navigation/routes';

import { TripPickerSheet } from './trip-picker-sheet';

type Filters = NonNullable<MemberParamList['Activity']>;

interface ActivityFiltersProps {
  filters: Filters;
  onChange: (changedFilters: Filters) => void;
}

/** One chip for each filter. Pressing a chip that is set clears it. */
export function ActivityFilters({ filters, onChange }: ActivityFiltersProps): ReactElement {
  const { activity, common } = useText();
  const text = activity.filters;
  const showError = useErrorToast();
  const { tripId, memberId, action } = filters;
  const [openSheet, setOpenSheet] = useState<'member' | 'trip' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const trip = useApiQuery('/trips/{id}', { path: { id: tripId ?? '' } }, { enabled: Boolean(tripId) });
  const members = useFullList('/members', {});
  const memberOptions = (members.data ?? [])
    .filter((member) => member.status !== 'invited')
    .map((member) => ({
      value: member.id,
      label: getMemberName(member),
      description: common.roles[member.role],
    }));

  const openMemberSheet = (): void => {
    if (members.data || !members.error) return setOpenSheet('member');
    showError(members.error);
    void members.refetch();
  };

  return (
    <View className="px-4 pt-3">
      <ChipRow>
        <Chip
          label={memberOptions.find((option) => option.value === memberId)?.label ?? text.member}
          icon={memberId ? 'close' : 'person'}
          isSelected={Boolean(memberId)}
          onPress={() => (memberId ? onChange({ memberId: undefined }) : openMemberSheet())}
        />
        <Chip
          label={trip.data?.number ?? text.trip}
          icon={tripId ? 'close' : 'route'}
          isSelected={Boolean(tripId)}
          onPress={() => (tripId ? onChange({ tripId: undefined }) : setOpenSheet('trip'))}
        />
        <Chip
          label={text.rejected}
          icon={action ? 'close' : 'sync-problem'}
          isSelected={Boolean(action)}
          onPress={() => onChange({ action: action ? undefined : 'reject' })}
        />
      </ChipRow>
      {openSheet === 'member' && (
        <OptionSheet
          title={text.member}
          options={memberOptions}
          value={memberId}
          onSelect={(id) => onChange({ memberId: id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'trip' && <TripPickerSheet onSelect={(id) => onChange({ tripId: id })} onClose={closeSheet} />}
    </View>
  );
}
