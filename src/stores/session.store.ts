import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TakenTime } from '@/domain/measurements/measurement';
import {
  createPage,
  replaceDraft,
  type Prefill,
  type SessionPage,
} from '@/domain/measurements/session';
import type { ScaleDraft } from '@/domain/scales/scaleDefinition';
import type { ScaleType } from '@/domain/scales/scaleType';

export interface SessionState {
  pages: SessionPage[];
  pageIndex: number;
  /** An earlier time chosen by the user, or null for the time of saving. */
  takenTime: TakenTime | null;
  setDraft: (draft: ScaleDraft) => void;
  setNote: (note: string) => void;
  resetPage: () => void;
  setPageIndex: (pageIndex: number) => void;
  setTakenTime: (takenTime: TakenTime) => void;
}

/** The state of one measurement session, held in memory only. */
export function createSessionStore(
  scaleTypes: ScaleType[],
  prefill: Prefill,
): StoreApi<SessionState> {
  return createStore((set) => {
    function updatePage(getUpdatedPage: (page: SessionPage) => SessionPage): void {
      set(({ pages, pageIndex }) => ({
        pages: pages.map((page, index) => (index === pageIndex ? getUpdatedPage(page) : page)),
      }));
    }

    return {
      pages: scaleTypes.map((scaleType) => createPage(scaleType, prefill)),
      pageIndex: 0,
      takenTime: null,
      setDraft: (draft) => updatePage((page) => replaceDraft(page, draft)),
      setNote: (note) => updatePage((page) => ({ ...page, note })),
      resetPage: () => updatePage((page) => createPage(page.draft.scaleType, prefill)),
      setPageIndex: (pageIndex) => set({ pageIndex }),
      setTakenTime: (takenTime) => set({ takenTime }),
    };
  });
}
