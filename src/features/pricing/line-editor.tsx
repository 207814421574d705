import { memo, useMemo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SaveRateButton } from '@/features/rates/save-rate-button';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { LineRow } from './line-row';
import { createLineSchema, type PriceValues } from './price-schema';

interface LineEditorProps {
  control: Control<PriceValues>;
  index: number;
  lineId: string;
  isActive: boolean;
  onActivate: (lineId: string | null) => void;
  onRemove: (index: number) => void;
}

/** One line of a price. It shows its inputs while it is active or invalid, and is a summary row otherwise. */
export const LineEditor = memo(function LineEditor({
  control,
  index,
  lineId,
  isActive,
  onActivate,
  onRemove,
}: LineEditorProps): ReactElement {
  const text = useText();
  const { currencySymbol } = useFormat();
  const schema = useMemo(() => createLineSchema(text), [text]);
  const name = `items.${index}` as const;
  // Watching `name` itself would match by prefix, so that typing in items.24 also rendered items.2.
  const [description, qty, rate] = useWatch({ control, name: [`${name}.description`, `${name}.qty`, `${name}.rate`] });
  const line = schema.safeParse({ description, qty, rate }).data;
  const activateLine = (): void => onActivate(lineId);
  const finishLine = (): void => {
    Keyboard.dismiss();
    onActivate(null);
  };

  if (line && !isActive) return <LineRow line={line} onPress={activateLine} />;

  const { pricing } = text;
  const fieldProps = { control, onFocus: activateLine };
  return (
    <View role="group" aria-label={pricing.item(index + 1)} className="gap-3 px-3.5 pb-1 pt-3">
      <FormTextField {...fieldProps} name={`${name}.description`} label={pricing.description} />
      <View className="flex-row gap-2.5">
        <FormTextField {...fieldProps} name={`${name}.qty`} label={pricing.qty} kind="decimal" className="flex-[2]" />
        <FormTextField
          {...fieldProps}
          name={`${name}.rate`}
          label={pricing.rate}
          kind="decimal"
          prefix={currencySymbol}
          onSubmitEditing={finishLine}
          className="flex-[3]"
        />
      </View>
      <View className="-mt-2 flex-row items-center gap-2">
        <IconButton
          icon="delete-outline"
          label={pricing.removeItem(index + 1)}
          onPress={() => onRemove(index)}
          className="-ml-2.5"
        />
        <View className="flex-1 items-start">{line && <SaveRateButton line={line} />}</View>
        <Button variant="link" icon="check" label={text.common.done} isDisabled={!line} onPress={finishLine} />
      </View>
    </View>
  );
});
