import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode } from 'react';
import { View } from 'react-native';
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
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalTime } from '@/hooks/useLocalTime';
import { StackLayout } from '@/layouts/Stack.layout';
import type { StackScreenProps } from '@/navigation/routes';

export function SessionScreen(props: StackScreenProps<'Session'>): ReactNode {
  const { prompt } = props.route.params;
  const session = useSession(props);
  const { page, pages, pageIndex, takenTime, isLastPage } = session;
  const { scaleType } = page.draft;
  const { nowEpochMs, timeZone } = useLocalTime();
  const hasSeveralPages = pages.length > 1;
  const captionParts = [
    hasSeveralPages && `${pageIndex + 1} of ${pages.length}`,
    prompt?.alarmName,
  ];

  // A questionnaire heads the page with its current statement instead.
  const question = 'items' in page.draft ? null : SCALES[scaleType].question;
  useAnnouncement(question, { skipsFirst: true });

  return (
    <StackLayout
      title={SCALES[scaleType].label}
      caption={captionParts.filter(Boolean).join(' · ') || undefined}
      leaveLabel="Close"
      scrollKey={pageIndex}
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
            isDisabled={!session.canSubmitPage}
            onPress={session.submitPage}
            className="grow"
          />
        </>
      }
    >
      <Animated.View entering={FadeInRight.duration(200)}>
        <View className="gap-3 xs:gap-4">
          {question !== null && (
            <Text variant="title" role="heading" className="px-1 text-xl xs:pt-2 xs:text-2xl">
              {question}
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
