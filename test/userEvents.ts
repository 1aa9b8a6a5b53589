import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { advanceTime } from './renderApp';
import { getControl, type TextMatch } from './screenQueries';

export const SEARCH_LABEL = 'Search or add a dinner';

export async function pressElement(element: ReturnType<typeof getControl>) {
  await userEvent.press(element);
  await advanceTime();
}

/** Presses the one visible control that has this accessible `name`. */
export async function press(name: TextMatch, role = 'button') {
  await pressElement(getControl(name, role));
}

/** Delivers both presses before the screen renders the result of the first. */
export async function pressTwice(name: TextMatch) {
  const control = getControl(name);
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime();
}

export async function openTab(name: string) {
  await press(name, 'tab');
}

/** Replaces the content of the field that has this accessible `label`. */
export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Chooses the action labelled `actionLabel` from a screen reader's menu for the control `name`. */
export async function performAccessibilityAction(
  name: TextMatch,
  actionLabel: string,
) {
  const control = getControl(name);
  const action = control.props.accessibilityActions.find(
    ({ label }) => label === actionLabel,
  );
  fireEvent(control, 'accessibilityAction', {
    nativeEvent: { actionName: action.name },
  });
  await advanceTime();
}

/** Opens the editor from Menu: for the dinner `name`, or for a new dinner. */
export async function openEditor(name?: string) {
  await openTab('Menu');
  await press(name ? new RegExp(`^${name}, `) : 'Add a dinner');
}
