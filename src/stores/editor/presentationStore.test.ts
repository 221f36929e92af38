import { createFolderModel } from '../../../dev/folderModel';
import { createPresentationStore } from './presentationStore';

const model = createFolderModel();

function startPresentation(viewIds) {
  const { getState } = createPresentationStore();
  getState().startPresenting(model, viewIds);
  return { ...getState(), getSlides: () => getState().slides };
}

it('skips a chosen view that has been deleted', () => {
  expect(startPresentation(['deleted', 'Roadmap']).getSlides().viewIds).toEqual(['Roadmap']);
});

it('does not start without a view', () => {
  expect(startPresentation(['deleted']).getSlides()).toBeUndefined();
});

it('stops at the last view', () => {
  const { showNext, getSlides } = startPresentation(['Roadmap', 'Start page']);

  showNext();
  showNext();

  expect(getSlides().index).toBe(1);
});

it('stops at the first view', () => {
  const { showPrevious, getSlides } = startPresentation(['Roadmap', 'Start page']);

  showPrevious();

  expect(getSlides().index).toBe(0);
});
