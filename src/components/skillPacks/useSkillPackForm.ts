import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';

import { getFailureAdvice } from '../settings/failureAdvice';
import { logError } from '../../logging/log';
import { validateSkillPack, type SkillPackContent } from '../../agents/skillPack';
import { useStores } from '../../context/appContext';
import { useFeedback } from '../../hooks/useFeedback';

export interface SkillPackFormOptions {
  initialContent: SkillPackContent;
  /** The pack to replace. Absent for one that is not saved yet. */
  packId?: string;
  onSaved(packId: string): void;
  onCancel(): void;
}

/** The editor's draft. Errors show from the first attempt to save, and leaving asks first. */
export function useSkillPackForm({
  initialContent,
  packId,
  onSaved,
  onCancel,
}: SkillPackFormOptions) {
  const navigation = useNavigation();
  const { feedback, skillPacks } = useStores();
  const { requestConfirmation, showToast } = useFeedback();
  const [draft, setDraft] = useState(initialContent);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isSaving = useRef(false);
  const validation = validateSkillPack(draft);
  const hasChanges = !isEqual(draft, initialContent);

  // A toast about the form's fields would be confusing on the next page.
  useEffect(() => feedback.getState().dismissToast, [feedback]);

  async function leaveForm(leave: () => void) {
    const canLeave =
      !hasChanges ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: "This skill pack has changes that aren't saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) leave();
  }

  usePreventRemove(
    hasChanges,
    ({ data }) => void leaveForm(() => navigation.dispatch(data.action)),
  );

  async function savePack() {
    setHasSubmitted(true);
    if (!validation.isOk) {
      const [detail] = validation.errorsByPath.values();
      return showToast({ tone: 'warning', title: 'Check the marked fields', detail });
    }
    if (isSaving.current) return;
    isSaving.current = true;
    await skillPacks
      .getState()
      .savePack(validation.content, packId)
      .then(onSaved, (error: unknown) => {
        logError('Saving a skill pack failed', error);
        const detail = `Your changes are still here. ${getFailureAdvice(error)}`;
        showToast({ tone: 'error', title: "Couldn't save the pack", detail });
      });
    isSaving.current = false;
  }

  return {
    draft,
    updateDraft: (changes: Partial<SkillPackContent>) =>
      setDraft((latest) => ({ ...latest, ...changes })),
    /** The first error at or below `path`. */
    getError(path: string): string | undefined {
      if (!hasSubmitted || validation.isOk) return undefined;
      return [...validation.errorsByPath].find(([errorPath]) => errorPath.startsWith(path))?.[1];
    },
    savePack: () => void savePack(),
    cancelEditing: () => void leaveForm(onCancel),
  };
}
