import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useText } from '@/locales/use-text';
import { useColors } from '@/theme/use-colors';

import { SIGNATURE_HEIGHT, SIGNATURE_VIEW_BOX, SIGNATURE_WIDTH } from './signature-path';
import { useSignatureGesture } from './use-signature-gesture';

interface SignaturePadProps {
  /** SVG path data; empty when unsigned. */
  value: string;
  onChange: (path: string) => void;
}

export function SignaturePad({ value, onChange }: SignaturePadProps): ReactElement {
  const { common, documents } = useText();
  const colors = useColors();
  const { gesture, path, onLayout } = useSignatureGesture(value, onChange);
  const { signature } = documents;

  return (
    <View className="gap-1.5">
      <View className="min-h-6 flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {signature.optionalLabel}
        </Text>
        {value !== '' && (
          <Button
            variant="link"
            label={common.clear}
            accessibilityLabel={signature.clear}
            onPress={() => onChange('')}
            className="-my-2.5"
          />
        )}
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={value ? signature.signed : signature.placeholder}
          collapsable={false}
          onLayout={onLayout}
          className="overflow-hidden rounded-xl border border-input-border bg-background"
          style={{ aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT }}
        >
          <View className="absolute inset-x-5 bottom-7 border-b border-border pb-1">
            {path === '' && <Text color="muted">{signature.placeholder}</Text>}
          </View>
          <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
            <Path
              d={path}
              fill="none"
              stroke={colors.foreground}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}
