import { Image, type ImageSource } from 'expo-image';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useText } from '@/locales/use-text';
import { useColors } from '@/theme/use-colors';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export function PhotoViewer({ source, onClose }: { source: ImageSource; onClose: () => void }): ReactElement {
  const { common, photos } = useText();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={photos.photo}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View className="flex-1 items-center justify-center overflow-hidden bg-black px-8">
          {status === 'loading' && <ActivityIndicator aria-label={common.loading} color={colors['on-header']} />}
          {status === 'failed' && (
            <Text role="alert" color="on-header" className="text-center">
              {photos.loadFailed}
            </Text>
          )}
          <ZoomableView>
            <Image
              source={source}
              contentFit="contain"
              accessibilityLabel={photos.photo}
              style={StyleSheet.absoluteFill}
              onLoad={() => setStatus('loaded')}
              onError={() => setStatus('failed')}
            />
          </ZoomableView>
          <View className="absolute right-4" style={{ top: insets.top + 12 }}>
            <IconButton variant="header" className="bg-black/60" icon="close" label={common.close} onPress={onClose} />
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Zooms by pinch or double tap, so that a receipt's small print can be read. */
function ZoomableView({ children }: PropsWithChildren): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function centerIfUnzoomed(targetScale: number): void {
    'worklet';
    if (targetScale > 1) return;
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  const pinch = Gesture.Pinch()
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)))
    .onEnd(() => centerIfUnzoomed(scale.get()));
  const pan = Gesture.Pan()
    .onChange((event) => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd(() => centerIfUnzoomed(scale.get()));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      centerIfUnzoomed(targetScale);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
