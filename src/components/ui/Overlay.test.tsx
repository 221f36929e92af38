import { render, screen } from '@testing-library/react-native';
import { Keyboard, Text, TextInput } from 'react-native';

import { AppContext } from '../../context/appContext';
import { createKeyboardStore } from '../../stores/keyboard/keyboardStore';
import { Overlay, OverlayProvider } from './Overlay';

const runtime = { stores: { keyboard: createKeyboardStore() } };

/** One overlay per name, each with an uncontrolled input, above the text "Screen". */
function createTree(names: string[], isModal = true) {
  return (
    <AppContext value={runtime}>
      <OverlayProvider>
        <Text>Screen</Text>
        {names.map((name) => (
          <Overlay key={name} isModal={isModal} onDismiss={jest.fn()}>
            <TextInput aria-label={name} />
          </Overlay>
        ))}
      </OverlayProvider>
    </AppContext>
  );
}

const findAndroidHiddenViews = () =>
  screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      type === 'View' && props.importantForAccessibility === 'no-hide-descendants',
  );

it('keeps its content mounted when an overlay below it closes', () => {
  render(createTree(['Lower', 'Upper']));
  const input = screen.getByLabelText('Upper');

  screen.rerender(createTree(['Upper']));

  expect(screen.getByLabelText('Upper') === input).toBe(true);
});

it('hides the screen and the lower overlay from TalkBack when it is modal', () => {
  render(createTree(['Lower', 'Upper']));

  expect(findAndroidHiddenViews()).toHaveLength(2);
});

it('hides nothing when it is not modal', () => {
  render(createTree(['Panel'], false));

  expect(findAndroidHiddenViews()).toHaveLength(0);
});

it('closes the keyboard of the screen behind it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  render(createTree(['Sheet']));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
