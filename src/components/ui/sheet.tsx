import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStableCallback } from '@/hooks/use-stable-callback';
import { useText } from '@/locales/use-text';

import { confirmDiscard } from './dialog';
import { IconButton } from './icon-button';
import { Text } from './text';

const HANDLE_HEIGHT = 24;
const TOP_MARGIN = 24;

/** True inside a sheet, where text fields must use the input that moves the sheet above the keyboard. */
export const IsInSheetContext = createContext(false);

// The library's background and handle announce themselves as sliders, in English, and cannot be adjusted.
function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents={pointerEvents} className="rounded-3xl bg-surface" style={style} />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called when the user dismisses the sheet. The owner then unmounts it. */
  onClose: () => void;
  /** Asks before a dismissal would lose input. */
  isDirty?: boolean;
  /** `form` fits its padded, scrolling content. `list` is full height, for a child that scrolls itself. */
  layout?: 'form' | 'list';
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. Its content does not inherit the screen's context. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isDirty = false,
  layout = 'form',
  footer,
  children,
}: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const text = useText();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const maxHeight = useWindowDimensions().height - insets.top - keyboardHeight - HANDLE_HEIGHT - TOP_MARGIN;

  // A new identity would remount the backdrop, and put this sheet's Back handler ahead of a sheet above it.
  const requestClose = useStableCallback(async () => {
    if (isMounted.current && (!isDirty || (await confirmDiscard()))) onClose();
  });

  useEffect(() => {
    const modal = modalRef.current;
    isMounted.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMounted.current = false;
      // Unlike the library's own closing, this cannot be interrupted: a reopened sheet would have no owner to close it.
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps): ReactElement => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={0}
        onPress={requestClose}
      />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      enablePanDownToClose={!isDirty}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The closing animation that follows unmounting also ends in a dismissal, which must not close a newer sheet.
      onDismiss={() => isMounted.current && onClose()}
    >
      <BottomSheetView>
        <IsInSheetContext value>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            // The content stays on screen during the closing animation, where a second tap must do nothing.
            onStartShouldSetResponderCapture={() => !isMounted.current}
            style={{
              maxHeight,
              height: layout === 'list' ? maxHeight : undefined,
              paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom,
            }}
          >
            <View className="flex-row items-center pb-1 pl-4 pr-2">
              <View className="flex-1">
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
              </View>
              <IconButton icon="close" label={text.common.close} onPress={requestClose} />
            </View>
            {layout === 'list' ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4 pt-2">
                {children}
              </ScrollView>
            )}
            {footer ? <View className="gap-2 px-4 pb-4 pt-1">{footer}</View> : null}
          </View>
        </IsInSheetContext>
      </BottomSheetView>
    </BottomSheetModal>
  );
}
