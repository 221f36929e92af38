import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Tier } from '../../model/limits';
import type { Model } from '../../model/records';
import { createEditSlice, type EditSlice } from './editSlice';
import {
  createNavigationSlice,
  type NavigationSlice,
  type SavedNavigation,
} from './navigationSlice';

export interface EditorAccess {
  tier: Tier;
  isReadOnly: boolean;
}

/** A field in which the user is typing. */
interface TextInput {
  /** Writes the typed text to the model and ends the input. */
  commit(): void;
}

export interface EditorState extends EditorAccess, EditSlice, NavigationSlice {
  /** Reading hides the editing controls. Unlike `isReadOnly`, it rejects no command. */
  isReading: boolean;
  /** While it is set, an agent neither switches the view nor moves the camera. */
  textInput?: TextInput;
  /** The voice builder's text. It outlives the sheet, so that closing it by accident loses nothing. */
  voiceTranscript: string;

  /** Commits the text input before the canvas becomes read-only. */
  setAccess(access: EditorAccess): void;
  /** Sets `textInput` until the returned function is called. */
  registerTextInput(textInput: TextInput): () => void;
  setIsReading(isReading: boolean): void;
  setVoiceTranscript(voiceTranscript: string): void;
}

export type EditorStore = StoreApi<EditorState>;

/** Whether the editor shows its editing controls. */
export function canEdit({ isReadOnly, isReading }: EditorState): boolean {
  return !isReadOnly && !isReading;
}

export function createEditorStore(
  initialModel: Model,
  access: EditorAccess,
  {
    isReading = false,
    ...navigation
  }: Partial<SavedNavigation & Pick<EditorState, 'isReading'>> = {},
): EditorStore {
  const editor = createStore<EditorState>((set, get, store) => ({
    ...access,
    ...createEditSlice(store, initialModel),
    ...createNavigationSlice(store, initialModel, navigation),
    isReading,
    voiceTranscript: '',

    setAccess(nextAccess) {
      if (nextAccess.isReadOnly) get().textInput?.commit();
      set(nextAccess);
    },

    registerTextInput(textInput) {
      set({ textInput });
      return () => {
        if (get().textInput === textInput) set({ textInput: undefined });
      };
    },

    setIsReading(isNowReading) {
      get().textInput?.commit();
      set({ isReading: isNowReading });
    },

    setVoiceTranscript: (voiceTranscript) => set({ voiceTranscript }),
  }));
  // zustand retains the initial state, whose `lastChange` would retain every diff through `next`.
  editor.setState({ lastChange: { ...editor.getState().lastChange } });
  return editor;
}
