import { screen } from '@testing-library/react-native';

export type TextMatch = string | RegExp;

/** Matches "Tuesday 12 January, Tacos, …". */
const NIGHT_LABEL = /^\w+day \d+ \w+, /;

/** Matches "Tacos, 16 days, Due". */
const DINNER_LABEL = /^[^,]+, (Never|\d+ days?)(,|$)/;

export function getControl(name: TextMatch, role = 'button') {
  return screen.getByRole(role, { name });
}

export function queryControl(name: TextMatch, role = 'button') {
  return screen.queryByRole(role, { name });
}

export function expectText(text: TextMatch) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: TextMatch) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

export function expectSelectedTab(name: string) {
  expect(getControl(name, 'tab')).toBeSelected();
}

/** Returns the accessible names that match `pattern`, in screen order. */
export function listLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map(element => element.props.accessibilityLabel);
}

/** Returns the accessible names of the rows on Menu or in a dinner picker. */
export function listDinnerLabels(): string[] {
  return listLabels(DINNER_LABEL);
}

/** Returns the meals on Week as text, such as "Tacos, Open, Chili, …". */
export function getWeekText(): string {
  return listLabels(NIGHT_LABEL)
    .map(label => label.split(', ')[1])
    .join(', ');
}

function isInsideButton(element): boolean {
  return (
    element !== null &&
    (element.props.accessibilityRole === 'button' ||
      isInsideButton(element.parent))
  );
}

/** Ignores the "Coming up" buttons, which can hold the same text as tonight's card. */
export function expectTonightCard(text: TextMatch) {
  const matches = screen
    .getAllByText(text)
    .filter(element => !isInsideButton(element));
  expect(matches).toHaveLength(1);
}
