import { FAILURE_SCENES } from './failureScenes';
import { MENU_SCENES } from './menuScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { TONIGHT_SCENES } from './tonightScenes';
import { WEEK_SCENES } from './weekScenes';

export const ALL_SCENES = [
  ...TONIGHT_SCENES,
  ...WEEK_SCENES,
  ...MENU_SCENES,
  ...SETTINGS_SCENES,
  ...FAILURE_SCENES,
];
