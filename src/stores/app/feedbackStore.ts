import type Ionicons from '@expo/vector-icons/Ionicons';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExportLoss } from '../../exchange/exportLosses';
import type { Bounds } from '../../geometry/bounds';
import { createId } from '../../model/ids';
import type { ModelFormat, Property } from '../../model/records';

export type Tone = 'info' | 'success' | 'warning' | 'error';

export interface Toast {
  tone: Tone;
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: keyof typeof Ionicons.glyphMap;
  isChecked?: boolean;
  isLocked?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
  hasDividerAbove?: boolean;
  /** `onPress` opens another menu. */
  hasSubmenu?: boolean;
  onPress(): void;
}

export interface Menu {
  /** The control that opened the menu, in window coordinates. */
  anchor: Bounds | undefined;
  items: readonly MenuItem[];
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface TextRequest {
  title: string;
  label: string;
  initialValue: string;
  confirmLabel: string;
  maxLength: number;
  isMultiline?: boolean;
  /** When present, a blank text is refused with this error. */
  blankError?: string;
}

export interface PropertyRequest {
  /** Undefined for a new property. */
  property?: Property;
  /** The number of elements that get the property, when it is set from a table. */
  ownerCount?: number;
  /** The properties of the record, which a new name must not repeat unnoticed. */
  ownProperties: readonly Property[];
  /** The properties of the whole model, from which names and values are suggested. */
  knownProperties: readonly Property[];
}

export type PropertyAnswer = Pick<Property, 'name' | 'value'> | 'delete' | undefined;

export interface ExportLossRequest {
  format: ModelFormat;
  losses: readonly ExportLoss[];
  /** True when the other format would leave out nothing, so that it is offered. */
  isAlternativeLossless: boolean;
}

export interface ExportProgress {
  format: ModelFormat;
  fraction: number;
  cancel(): void;
}

export type DialogRequest =
  | ({ kind: 'exportLosses'; resolve(format: ModelFormat | undefined): void } & ExportLossRequest)
  | ({ kind: 'confirmation'; resolve(isConfirmed: boolean): void } & Confirmation)
  | ({ kind: 'text'; resolve(text: string | undefined): void } & TextRequest)
  | ({ kind: 'property'; resolve(answer: PropertyAnswer): void } & PropertyRequest);

export interface FeedbackState {
  toast?: Toast;
  menu?: Menu;
  /** The first is on screen, and the others wait for it. */
  dialogs: readonly (DialogRequest & { id: string })[];
  exportProgress?: ExportProgress;
  isUpgradeOpen: boolean;
  showToast(toast: Toast): void;
  dismissToast(): void;
  showMenu(menu: Menu): void;
  closeMenu(): void;
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Resolves with undefined when the user cancels. */
  requestText(request: TextRequest): Promise<string | undefined>;
  /** Resolves with undefined when the user cancels. */
  requestProperty(request: PropertyRequest): Promise<PropertyAnswer>;
  /** Resolves with the format to export in, or with undefined when the user cancels. */
  requestExportFormat(request: ExportLossRequest): Promise<ModelFormat | undefined>;
  setExportProgress(progress: ExportProgress | undefined): void;
  openUpgrade(): void;
  closeUpgrade(): void;
}

export type FeedbackStore = StoreApi<FeedbackState>;

/** Whether a dialog in which the user types is open or queued. */
export function hasInputDialog({ dialogs }: FeedbackState): boolean {
  return dialogs.some(({ kind }) => kind === 'text' || kind === 'property');
}

export function createFeedbackStore(): FeedbackStore {
  return createStore<FeedbackState>((set, get) => {
    function enqueueDialog<Answer>(
      createDialog: (resolve: (answer: Answer) => void) => DialogRequest,
    ): Promise<Answer> {
      return new Promise((resolve) => {
        const id = createId();
        const dialog = createDialog((answer) => {
          set({ dialogs: get().dialogs.filter((queued) => queued.id !== id) });
          resolve(answer);
        });
        set({ dialogs: [...get().dialogs, { ...dialog, id }] });
      });
    }

    return {
      dialogs: [],
      isUpgradeOpen: false,
      showToast: (toast) => set({ toast }),
      dismissToast: () => set({ toast: undefined }),
      showMenu: (menu) => set({ menu, toast: undefined }),
      closeMenu: () => set({ menu: undefined }),
      requestConfirmation: (confirmation) =>
        enqueueDialog((resolve) => ({ kind: 'confirmation', ...confirmation, resolve })),
      requestText: (request) => enqueueDialog((resolve) => ({ kind: 'text', ...request, resolve })),
      requestProperty: (request) =>
        enqueueDialog((resolve) => ({ kind: 'property', ...request, resolve })),
      requestExportFormat: (request) =>
        enqueueDialog((resolve) => ({ kind: 'exportLosses', ...request, resolve })),
      setExportProgress: (exportProgress) => set({ exportProgress }),
      openUpgrade: () => set({ isUpgradeOpen: true }),
      closeUpgrade: () => set({ isUpgradeOpen: false }),
    };
  });
}
