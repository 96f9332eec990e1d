import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShowDialog } from '@/components/DialogProvider';
import { findFutureTimeError } from '@/domain/measurements/measurement';
import {
  getPrefill,
  hasInput,
  listAnswers,
  parsePage,
  type SessionPage,
} from '@/domain/measurements/session';
import { SCALES } from '@/domain/scales/scales';
import { formatMeasurementCount } from '@/domain/text/count';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import type { StackScreenProps } from '@/navigation/routes';
import { createSessionStore, type SessionState } from '@/stores/session.store';

interface Session extends SessionState {
  page: SessionPage;
  timeError: string | null;
  isLastPage: boolean;
  canSubmitPage: boolean;
  /** Goes to the next page, or saves and returns to Home from the last one. */
  submitPage: () => void;
  skipPage: () => void;
}

function listScaleLabels(pages: SessionPage[]): string {
  return pages.map((page) => SCALES[page.draft.scaleType].label).join(', ');
}

export function useSession({ navigation, route }: StackScreenProps<'Session'>): Session {
  const { scaleTypes, prompt, unitLabel } = route.params;
  const prefill = getPrefill(prompt?.alarmName ?? null, unitLabel);
  const { measurements, scheduler, adapters } = useServices();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const [store] = useState(() => createSessionStore(scaleTypes, prefill));
  const [isSaved, setIsSaved] = useState(false);
  const state = useStore(store);
  const { pages, pageIndex, takenTime } = state;
  const page = pages[pageIndex];
  if (page === undefined) throw new RangeError(`pageIndex ${pageIndex} has no session page`);
  const isLastPage = pageIndex === pages.length - 1;
  const pagesWithInput = pages.filter((other) => hasInput(other, prefill));
  const timeError =
    takenTime && findFutureTimeError(takenTime.takenAt, adapters.clock.getNowEpochMs());

  const finish = useAction(
    async () => {
      const answers = listAnswers(store.getState().pages);
      await measurements.saveSession({ answers, prompt, takenTime });
      if (prompt !== null) void scheduler.syncNotifications();
      if (answers.length > 0)
        showToast('success', `${formatMeasurementCount(answers.length)} saved`);
      setIsSaved(true);
    },
    'Your answers couldn’t be saved. They are still here, so please try again.',
    { isOnce: true },
  );

  useLeaveGuard(pagesWithInput.length > 0 && !isSaved, async () => {
    const unfinishedPages = pagesWithInput.filter((other) => parsePage(other) === null);
    const canSave = unfinishedPages.length < pagesWithInput.length;
    const choice = await showDialog({
      title: canSave ? 'Save your answers?' : 'Leave without finishing?',
      message:
        unfinishedPages.length > 0
          ? `Not finished, so it can’t be saved: ${listScaleLabels(unfinishedPages)}.`
          : `You have answered: ${listScaleLabels(pagesWithInput)}.`,
      actions: [
        ...(canSave ? [{ id: 'save', label: 'Save answers', variant: 'primary' } as const] : []),
        { id: 'discard', label: 'Discard answers', variant: 'danger' },
      ],
      cancelLabel: 'Stay here',
    });
    if (choice === 'save') finish.run();
    return choice === 'discard';
  });

  useEffect(() => {
    if (isSaved) navigation.popTo('Tabs', { screen: 'Home' });
  }, [isSaved, navigation]);

  function submitPage(): void {
    if (isLastPage) finish.run();
    else state.setPageIndex(pageIndex + 1);
  }

  async function skipPage(skippedPage: SessionPage): Promise<void> {
    if (hasInput(skippedPage, prefill)) {
      const choice = await showDialog({
        title: 'Skip this page?',
        message: 'What you entered on it won’t be saved.',
        actions: [{ id: 'skip', label: 'Skip page', variant: 'danger' }],
        cancelLabel: 'Stay here',
      });
      if (choice === null) return;
      state.resetPage();
    }
    submitPage();
  }

  return {
    ...state,
    page,
    timeError,
    isLastPage,
    canSubmitPage: parsePage(page) !== null && timeError === null,
    submitPage,
    skipPage: () => void skipPage(page),
  };
}
