import Big from 'big.js';
import { useContext, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ScrollToFieldContext } from '@/components/form/form-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { RowGroup } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { RateShortcuts } from '@/features/rates/rate-shortcuts';
import { isSameRate } from '@/features/rates/saved-rates';
import { useFormat } from '@/hooks/use-format';
import { toInputText } from '@/lib/format-number';
import { parseDecimal } from '@/lib/parse-decimal';
import { useText } from '@/locales/use-text';

import { LineEditor } from './line-editor';
import { LiveBreakdown } from './live-totals';
import { MAX_LINE_COUNT, type PriceValues } from './price-schema';

/** The error of the lines as a whole. It has no input to focus, so a submission scrolls it into view. */
function ItemsError(): ReactElement | null {
  const { errors, submitCount } = useFormState<PriceValues>({ name: 'items' });
  const viewRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  const message = errors.items?.root?.message ?? errors.items?.message;

  const scrollIfOnlyError = useEffectEvent(() => {
    if (viewRef.current && Object.keys(errors).length === 1) scrollToField(viewRef.current);
  });
  useEffect(() => scrollIfOnlyError(), [submitCount]);

  if (!message) return null;
  return (
    <View ref={viewRef} className="-mt-2">
      <FieldError message={message} />
    </View>
  );
}

/** Edits the lines, discount and tax of the enclosing form. `vehicleType` selects the saved rates on offer. */
export function PriceEditor({ vehicleType }: { vehicleType: string }): ReactElement {
  const { pricing } = useText();
  const { currencySymbol } = useFormat();
  const { control, getValues, setValue } = useFormContext<PriceValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const [activeLineId, setActiveLineId] = useState<string | null>(null);
  const canAddLine = fields.length < MAX_LINE_COUNT;

  const addBlankLine = (): void =>
    append({ description: '', qty: '1', rate: '' }, { focusName: `items.${fields.length}.description` });

  const addSavedRate = (savedRate: Schemas['SavedRate']): void => {
    const lines = getValues('items');
    const index = lines.findIndex((line) => isSameRate(line, savedRate));
    const qty = parseDecimal(lines[index]?.qty ?? '').value;
    if (qty) setValue(`items.${index}.qty`, toInputText(Big(qty).plus(1)), { shouldDirty: true });
    else append({ description: savedRate.description, qty: '1', rate: toInputText(savedRate.rate) });
  };

  return (
    <>
      <RowGroup>
        <View className="px-3.5 py-2.5">
          <SectionHeader
            title={pricing.items}
            action={canAddLine ? { label: pricing.addItem, icon: 'add', onPress: addBlankLine } : undefined}
          />
        </View>
        {fields.length === 0 && (
          <Text color="muted" className="px-3.5 py-4">
            {pricing.noItems}
          </Text>
        )}
        {fields.map(({ id }, index) => (
          <LineEditor
            key={id}
            control={control}
            index={index}
            lineId={id}
            isActive={id === activeLineId}
            onActivate={setActiveLineId}
            onRemove={remove}
          />
        ))}
      </RowGroup>
      <ItemsError />
      {canAddLine ? (
        <RateShortcuts vehicleType={vehicleType} onSelect={addSavedRate} />
      ) : (
        <Text variant="caption">{pricing.lineLimit(MAX_LINE_COUNT)}</Text>
      )}
      <View className="flex-row gap-2.5">
        <FormTextField
          control={control}
          name="discount"
          label={pricing.discount}
          kind="decimal"
          prefix={currencySymbol}
          placeholder="0"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="tax_pct"
          label={pricing.tax}
          kind="decimal"
          suffix="%"
          placeholder="0"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={undefined}
          className="flex-1"
        />
      </View>
      <LiveBreakdown />
    </>
  );
}
