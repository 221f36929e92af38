import { MAX_NAME_LENGTH } from '../../model/limits';
import type { TextRequest } from '../../stores/app/feedbackStore';

export const VERSION_NAME_REQUEST: TextRequest = {
  title: 'Name this version',
  label: 'Name',
  initialValue: '',
  confirmLabel: 'Save',
  maxLength: MAX_NAME_LENGTH,
  blankError: 'Enter a name for the version.',
};
