import type { Household } from '../../../domain/types';
import type { PreviewPage } from '../PreviewPage';

export type Step = (preview: PreviewPage) => Promise<unknown>;

/** One state of the app, and how to reach it from a launch. */
export interface Scene {
  name: string;
  /** Without one, the database is new. */
  household?: Household;
  /** Runs on the seeded database before the launch. */
  sql?: string;
  steps?: Step[];
  /** Shows that the state is reached. It is scrolled into view. */
  expectedText: string | RegExp;
  expectedConsoleError?: RegExp;
}

type Action =
  | 'tap'
  | 'openTab'
  | 'openSheet'
  | 'fill'
  | 'swipeRow'
  | 'chooseBackup'
  | 'selectInPanel'
  | 'pauseClock';

/** Returns a function that defers the `PreviewPage` method `action` as a step. */
function createStepFactory<Name extends Action>(action: Name) {
  return (...parameters: Parameters<PreviewPage[Name]>): Step =>
    preview =>
      Reflect.apply(preview[action], preview, parameters);
}

export const tap = createStepFactory('tap');
export const openTab = createStepFactory('openTab');
export const openSheet = createStepFactory('openSheet');
export const fill = createStepFactory('fill');
export const swipeRow = createStepFactory('swipeRow');
export const chooseBackup = createStepFactory('chooseBackup');
export const selectInPanel = createStepFactory('selectInPanel');
export const pauseClock = createStepFactory('pauseClock');

/** Leaves the page in the scene's state, with its clock paused. */
export async function openScene(preview: PreviewPage, scene: Scene) {
  await preview.page.emulateMedia({ reducedMotion: 'reduce' });
  await preview.open(scene.household, scene.sql);
  for (const step of scene.steps ?? []) {
    await step(preview);
  }
  // Hovering scrolls until nothing, such as the tab bar, covers the text.
  await preview.getText(scene.expectedText).last().hover();
  await preview.pauseClock();
}
