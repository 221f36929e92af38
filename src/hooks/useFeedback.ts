import { useStores } from '../context/appContext';
import type { FeedbackState } from '../stores/app/feedbackStore';

export type FeedbackActions = Pick<
  FeedbackState,
  | 'showToast'
  | 'showMenu'
  | 'requestConfirmation'
  | 'requestText'
  | 'requestProperty'
  | 'openUpgrade'
>;

/** The actions that open toasts, menus, dialogs and the Upgrade sheet. Their identity is stable. */
export function useFeedback(): FeedbackActions {
  return useStores().feedback.getInitialState();
}
