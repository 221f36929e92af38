import { act } from '@testing-library/react-native';

import { createReviewModel } from '../../dev/reviewModel';
import { renderApp } from './renderApp';

/** Opens the review model on Pro, in landscape, where the inspector opens with a selection. */
export async function renderReviewModel(model = createReviewModel()) {
  const app = await renderApp({ tier: 'pro' });
  const editor = await app.openModel(model);
  return {
    services: app.services,
    editor,
    getModel: () => editor.getState().model,
    selectRecords: (...ids: string[]) => act(async () => editor.getState().setSelection(ids)),
  };
}
