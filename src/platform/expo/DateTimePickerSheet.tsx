import DateTimePicker from '@react-native-community/datetimepicker';
import { Button } from 'heroui-native/button';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../dateTimePicker';

const MIN_BOTTOM_PADDING = 16;

/**
 * The iOS picker in a bottom sheet. It follows the phone's 12/24-hour setting by itself. Dates use
 * wheels too, because the inline calendar would mark today's date in UTC.
 */
export function DateTimePickerSheet({
  mode,
  title,
  localMs,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [selectedMs, setSelectedMs] = useState(localMs);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1 bg-backdrop">
        <Pressable accessible={false} className="flex-1" onPress={onCancel} />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onCancel}
          className="gap-2 rounded-t-3xl bg-overlay pt-6"
          style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
        >
          <Text
            role="heading"
            maxFontSizeMultiplier={2}
            className="px-4 text-center text-lg font-semibold text-foreground"
          >
            {title}
          </Text>
          <View className="items-center">
            <DateTimePicker
              mode={mode}
              display="spinner"
              timeZoneName="UTC"
              value={new Date(selectedMs)}
              onValueChange={(_event, date) => setSelectedMs(date.getTime())}
            />
          </View>
          <View className="flex-row gap-3 px-4">
            <Button variant="secondary" size="lg" className="flex-1" onPress={onCancel}>
              <Button.Label maxFontSizeMultiplier={1.5}>Cancel</Button.Label>
            </Button>
            <Button size="lg" className="flex-1" onPress={() => onConfirm(selectedMs)}>
              <Button.Label maxFontSizeMultiplier={1.5}>Done</Button.Label>
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}
