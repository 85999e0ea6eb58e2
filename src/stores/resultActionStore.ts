import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AlbumConflict,
  ResultActionRequest,
  ResultActionService,
  ResultActionSummary,
} from '@/types/actions';
import type { ResultAction } from '@/types/entities';
import type { AlbumTarget } from '@/types/libraryWriter';

export type ResultActionType = ResultAction['type'];

/** The photos that an action applies to, fixed when the sheet opens. */
export type ResultActionTarget = {
  assetIds: string[];
  query: string;
  source: 'selection' | 'matches';
  /** True if the result limit left out further matches. */
  isCapped: boolean;
};

export type ResultActionStep =
  | { name: 'form'; errorMessage: string | null }
  | { name: 'conflict'; conflict: AlbumConflict }
  | { name: 'running'; completedCount: number }
  | { name: 'finished'; summary: ResultActionSummary };

export type ResultActionState = {
  /** Null while the sheet is closed. */
  target: ResultActionTarget | null;
  type: ResultActionType;
  /** The text typed for each type of action. */
  labels: Record<ResultActionType, string>;
  step: ResultActionStep;
  openSheet(type: ResultActionType, target: ResultActionTarget): void;
  closeSheet(): void;
  showForm(type: ResultActionType): void;
  setLabel(label: string): void;
  submitForm(): Promise<void>;
  addToAlbum(albumTarget: AlbumTarget): Promise<void>;
};

const FORM_STEP: ResultActionStep = { name: 'form', errorMessage: null };
const LIBRARY_ERROR_MESSAGE = 'The photo library did not respond. Try again.';

export function createResultActionStore(
  service: ResultActionService,
  onSuccess: (summary: ResultActionSummary) => void,
): StoreApi<ResultActionState> {
  // Text typed for this query is kept if the user dismisses the sheet and opens it again.
  let draftQuery: string | null = null;

  return createStore<ResultActionState>((set, get) => {
    async function runStep(
      getNextStep: (request: ResultActionRequest) => Promise<ResultActionStep>,
    ): Promise<void> {
      const { target, step } = get();
      if (!target || step.name === 'running') return;
      const onProgress = (completedCount: number): void =>
        set({ step: { name: 'running', completedCount } });

      onProgress(0);
      const nextStep = await getNextStep({
        assetIds: target.assetIds,
        query: target.query,
        onProgress,
      }).catch((): ResultActionStep => ({ name: 'form', errorMessage: LIBRARY_ERROR_MESSAGE }));

      if (nextStep.name === 'finished' && nextStep.summary.outcome === 'ok') {
        draftQuery = null;
        set({ target: null, step: FORM_STEP });
        onSuccess(nextStep.summary);
      } else {
        set({ step: nextStep });
      }
    }

    async function submitLabel(request: ResultActionRequest): Promise<ResultActionStep> {
      const { type, labels } = get();
      if (type === 'keyword') {
        return { name: 'finished', summary: await service.addKeyword(labels.keyword, request) };
      }
      const conflict = await service.findAlbumConflict(labels.album);
      if (conflict) return { name: 'conflict', conflict };
      const summary = await service.addToAlbum({ type: 'new', title: labels.album }, request);
      return { name: 'finished', summary };
    }

    return {
      target: null,
      type: 'keyword',
      labels: { keyword: '', album: '' },
      step: FORM_STEP,
      openSheet: (type, target) => {
        if (draftQuery !== target.query) set({ labels: { keyword: '', album: target.query } });
        draftQuery = target.query;
        set({ type, target, step: FORM_STEP });
      },
      closeSheet: () => {
        if (get().step.name !== 'running') set({ target: null });
      },
      showForm: (type) => set({ type, step: FORM_STEP }),
      setLabel: (label) =>
        set(({ labels, type }) => ({ labels: { ...labels, [type]: label }, step: FORM_STEP })),
      submitForm: async () => {
        const { type, labels } = get();
        const errorMessage =
          type === 'keyword'
            ? service.validateKeyword(labels.keyword)
            : service.validateAlbumTitle(labels.album);
        if (errorMessage) set({ step: { name: 'form', errorMessage } });
        else await runStep(submitLabel);
      },
      addToAlbum: (albumTarget) =>
        runStep(async (request) => ({
          name: 'finished',
          summary: await service.addToAlbum(albumTarget, request),
        })),
    };
  });
}
