import { screen } from '@testing-library/react-native';
import { buildDinner } from '../builders';
import { press, renderApp } from '../renderApp';

test('1. Empty first run', async () => {
  await renderApp();

  expect(screen.getByText('Add your first dinner')).toBeOnTheScreen();
});

test('smoke', async () => {
  await renderApp({dinners:[buildDinner('Tacos')]});
  await press('Something else…');
  await press(/^Tacos, Never/);
  await press('Menu','tab');
  await press(/^Tacos, Never/);
  await press('Back');
  await press('Week','tab');
  await press('Draft my week');
  await press('Settings','tab');
  await press('Upgrade to Pro');
  await press('Subscribe');
  expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
});
