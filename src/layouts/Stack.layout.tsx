import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from './Footer';
import { Header } from './Header';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { ScrollToTopContext } from '@/hooks/useScrollToTop';

interface StackLayoutProps {
  title: string;
  caption?: string;
  leaveLabel?: 'Back' | 'Close';
  /** Decorates the trailing edge of the title row. Hidden with large text. */
  headerAccessory?: ReactNode;
  /** Shown in the header, below the title row. */
  headerContent?: ReactNode;
  /** A row of buttons that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A new value remounts the content, scrolled to its top. */
  scrollKey?: number;
  children: ReactNode;
}

/** Room for the error line below a focused field. */
const FIELD_CLEARANCE = 48;

export function StackLayout(props: StackLayoutProps): ReactNode {
  const { title, caption, leaveLabel = 'Back', footer, scrollKey } = props;
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToTop = useCallback(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), []);
  return (
    <View className="flex-1 bg-background">
      <Header>
        <View className="flex-row items-center gap-3">
          <IconButton
            icon={leaveLabel === 'Back' ? ArrowLeft : X}
            label={leaveLabel}
            onPress={navigation.goBack}
          />
          <View className="flex-1">
            <Text
              variant="title"
              role="heading"
              numberOfLines={2}
              className="text-xl leading-tight"
            >
              {title}
            </Text>
            {caption !== undefined && (
              <Text variant="caption" numberOfLines={1}>
                {caption}
              </Text>
            )}
          </View>
          {!hasLargeText && props.headerAccessory}
        </View>
        {props.headerContent}
      </Header>
      <KeyboardAwareScrollView
        key={scrollKey}
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
      >
        <ScrollToTopContext value={scrollToTop}>
          <View className="grow gap-3 p-4">{props.children}</View>
        </ScrollToTopContext>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </View>
  );
}
