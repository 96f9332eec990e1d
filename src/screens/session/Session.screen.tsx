import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { useSession } from './hooks/useSession';
import { Button, IconButton } from '@/components/Button';
import { IconBadge } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { NoteField } from '@/components/inputs/NoteField';
import { ScaleInput } from '@/components/inputs/ScaleInput';
import { TakenTimeField } from '@/components/inputs/TakenTimeField';
import { SCALE_APPEARANCE } from '@/components/scales/scaleAppearance';
import { createTakenTime } from '@/domain/measurements/measurement';
import { SCALES } from '@/domain/scales/scales';
import { useLocalTime } from '@/hooks/useLocalTime';
import { StackLayout } from '@/layouts/Stack.layout';
import type { StackScreenProps } from '@/navigation/routes';

export function SessionScreen(props: StackScreenProps<'Session'>): ReactNode {
  const { prompt } = props.route.params;
  const session = useSession(props);
  const { page, pages, pageIndex, takenTime, isLastPage } = session;
  const { scaleType } = page.draft;
  const { nowEpochMs, timeZone } = useLocalTime();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasSeveralPages = pages.length > 1;
  const captionParts = [
    hasSeveralPages && `${pageIndex + 1} of ${pages.length}`,
    prompt?.alarmName,
  ];

  useEffect(() => {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [pageIndex]);

  return (
    <StackLayout
      title={SCALES[scaleType].label}
      caption={captionParts.filter(Boolean).join(' · ') || undefined}
      leaveLabel="Close"
      scrollRef={scrollRef}
      headerAccessory={<IconBadge {...SCALE_APPEARANCE[scaleType]} size={44} />}
      headerContent={
        hasSeveralPages && (
          <ProgressBar label="Pages" completedCount={pageIndex + 1} totalCount={pages.length} />
        )
      }
      footer={
        <>
          {pageIndex > 0 && (
            <IconButton
              icon={ArrowLeft}
              label="Back"
              className="size-13"
              onPress={() => session.setPageIndex(pageIndex - 1)}
            />
          )}
          <Button label="Skip" variant="secondary" onPress={session.skipPage} />
          <Button
            label={isLastPage ? 'Finish' : 'Next'}
            icon={isLastPage ? Check : undefined}
            isDisabled={!session.canAdvance}
            onPress={session.advance}
            className="grow"
          />
        </>
      }
    >
      <Animated.View key={pageIndex} entering={FadeInRight.duration(200)}>
        <View className="gap-3 xs:gap-4">
          {/* A questionnaire heads the page with its current statement instead. */}
          {!('items' in page.draft) && (
            <Text variant="title" role="heading" className="px-1 text-xl xs:pt-2 xs:text-2xl">
              {SCALES[scaleType].question}
            </Text>
          )}
          <ScaleInput
            draft={page.draft}
            takenAt={takenTime?.takenAt ?? null}
            onChange={session.setDraft}
          />
          <NoteField note={page.note} onChange={session.setNote} />
          {prompt === null && (
            <TakenTimeField
              takenTime={takenTime ?? createTakenTime(nowEpochMs, timeZone)}
              error={session.timeError}
              onChange={session.setTakenTime}
            />
          )}
        </View>
      </Animated.View>
    </StackLayout>
  );
}
