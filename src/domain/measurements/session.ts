import { findNoteError } from './measurement';
import type { ScaleDraft, ScaleValue } from '@/domain/scales/scaleDefinition';
import type { ScaleType } from '@/domain/scales/scaleType';
import { parseDraft, SCALES } from '@/domain/scales/scales';

/** The alarm that opened a session. `promptedAt` is null if a link opened it before any fire. */
export interface Prompt {
  alarmId: string;
  alarmName: string | null;
  promptedAt: number | null;
}

export interface SessionPage {
  draft: ScaleDraft;
  note: string;
}

export interface Answer {
  value: ScaleValue;
  note: string;
}

/** The text that each page of a session starts with. */
export interface Prefill {
  note: string;
  unitLabel: string;
}

export function getPrefill(alarmName: string | null, unitLabel = ''): Prefill {
  return alarmName === null
    ? { note: unitLabel, unitLabel }
    : { note: `Alarm: ${alarmName}`, unitLabel: alarmName };
}

export function createPage(scaleType: ScaleType, { note, unitLabel }: Prefill): SessionPage {
  const { emptyDraft } = SCALES[scaleType];
  return {
    draft: emptyDraft.scaleType === 'units' ? { ...emptyDraft, unitLabel } : emptyDraft,
    note,
  };
}

/** The note follows a units label for as long as the user has not written another note. */
export function replaceDraft(page: SessionPage, draft: ScaleDraft): SessionPage {
  if (page.draft.scaleType !== 'units' || draft.scaleType !== 'units') return { ...page, draft };
  const isLabelChanged = draft.unitLabel !== page.draft.unitLabel;
  const isNotePrefilled = page.note === '' || page.note === page.draft.unitLabel.trim();
  return { draft, note: isLabelChanged && isNotePrefilled ? draft.unitLabel.trim() : page.note };
}

/** Returns null unless the page is complete and valid. */
export function parsePage({ draft, note }: SessionPage): Answer | null {
  const value = parseDraft(draft);
  return value === null || findNoteError(note) !== null ? null : { value, note };
}

export function listAnswers(pages: SessionPage[]): Answer[] {
  return pages.map(parsePage).filter((answer) => answer !== null);
}

export function hasInput(page: SessionPage, prefill: Prefill): boolean {
  return JSON.stringify(page) !== JSON.stringify(createPage(page.draft.scaleType, prefill));
}
