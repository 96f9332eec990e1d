import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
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

interface StackLayoutProps {
  title: string;
  caption?: string;
  leaveLabel?: 'Back' | 'Close';
  /** Shown at the trailing edge of the title row. */
  headerAccessory?: ReactNode;
  /** Shown in the header, below the title row. */
  headerContent?: ReactNode;
  /** A row of buttons that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Room for the error line below a focused field. */
const FIELD_CLEARANCE = 48;

export function StackLayout(props: StackLayoutProps): ReactNode {
  const { title, caption, leaveLabel = 'Back', footer, scrollRef } = props;
  const navigation = useNavigation();
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);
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
          {props.headerAccessory}
        </View>
        {props.headerContent}
      </Header>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
      >
        <View className="grow gap-3 p-4">{props.children}</View>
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
