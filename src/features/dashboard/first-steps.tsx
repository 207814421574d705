import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useText } from '@/locales/use-text';
import { hasAccess } from '@/navigation/access';
import { useMember } from '@/session/use-session';

interface Step {
  title: string;
  subtitle: string;
  icon: IconName;
  isDone: boolean;
  onPress: () => void;
}

/** The set-up list of a new organization. It disappears once every step is done. */
export function FirstSteps({ progress }: { progress: Schemas['FirstSteps'] }): ReactElement | null {
  const { common, dashboard } = useText();
  const text = dashboard.firstSteps;
  const { navigate } = useNavigation();
  const isOwner = hasAccess(useMember(), 'owner');

  const driverStep: Step = {
    ...text.driver,
    icon: 'badge',
    isDone: progress.has_driver,
    onPress: () => navigate('MemberForm', { role: 'driver' }),
  };
  const steps: Step[] = [
    { ...text.vehicle, icon: 'directions-car', isDone: progress.has_vehicle, onPress: () => navigate('VehicleForm') },
    ...(isOwner ? [driverStep] : []),
    { ...text.customer, icon: 'person', isDone: progress.has_customer, onPress: () => navigate('CustomerForm') },
    { ...text.booking, icon: 'request-quote', isDone: progress.has_booking, onPress: () => navigate('QuotationForm') },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <RowGroup>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 p-3.5">
        <Text role="heading" variant="rowTitle">
          {text.title}
        </Text>
        <Text variant="caption">{text.progress(doneCount, steps.length)}</Text>
      </View>
      {steps.map(({ isDone, ...step }) =>
        isDone ? (
          <Row
            key={step.title}
            title={step.title}
            icon="check"
            tone="success"
            trailing={<Badge label={common.done} tone="success" />}
          />
        ) : (
          <Row key={step.title} {...step} />
        ),
      )}
    </RowGroup>
  );
}
