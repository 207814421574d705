import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useText } from '@/locales/use-text';

import { IconButton } from './ui/icon-button';
import { Text } from './ui/text';

export interface HeaderProps {
  title: string;
  /** A caption above the title. */
  eyebrow?: string;
  /** A caption below the title. */
  subtitle?: string;
  /** Controls or a badge at the end of the title row. */
  actions?: ReactNode;
  /** Content inside the band, below the title row. */
  headerContent?: ReactNode;
}

/** The navy band at the top of every screen. */
export function Header({
  title,
  eyebrow,
  subtitle,
  actions,
  headerContent,
  onBack,
}: HeaderProps & { onBack?: () => void }): ReactElement {
  const text = useText();
  const insets = useSafeAreaInsets();
  return (
    <View className="gap-3 bg-header px-4 pb-3.5" style={{ paddingTop: insets.top + 12 }}>
      <View className="min-h-11 flex-row items-center gap-2">
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={text.common.back}
            variant="headerPlain"
            onPress={onBack}
            className="-ml-2.5 -mr-1"
          />
        )}
        <View className="flex-1">
          {eyebrow ? (
            <Text variant="caption" color="on-header-muted" maxFontSizeMultiplier={1.4} numberOfLines={1}>
              {eyebrow}
            </Text>
          ) : null}
          <Text
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            color="on-header"
            maxFontSizeMultiplier={1.4}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="on-header-muted" maxFontSizeMultiplier={1.4} numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {headerContent}
    </View>
  );
}
