import { createContext, useCallback, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterBar, Screen, type ScreenProps } from '../screen';

/** Leaves room for the label above a field and the error below it. */
const SCROLL_MARGIN = 32;

/** Scrolls the enclosing form until `field` is at its top. Outside a form screen it does nothing. */
export const ScrollToFieldContext = createContext<(field: View) => void>(() => undefined);

/** A screen whose footer stays above the keyboard and whose focused field stays above the footer. */
export function FormScreen({ footer, children, ...headerProps }: PropsWithChildren<ScreenProps>): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const insets = useSafeAreaInsets();

  const scrollToField = useCallback((field: View) => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_, top) => scrollRef.current?.scrollTo({ y: top - SCROLL_MARGIN }));
  }, []);

  return (
    <View className="flex-1">
      <Screen {...headerProps} hasBottomInset={false}>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + SCROLL_MARGIN}
          keyboardShouldPersistTaps="handled"
        >
          <View ref={contentRef} collapsable={false} className="gap-3.5 p-4">
            <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
          </View>
        </KeyboardAwareScrollView>
      </Screen>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <FooterBar>{footer}</FooterBar>
      </KeyboardStickyView>
    </View>
  );
}
