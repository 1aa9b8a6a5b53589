import {
  ALL_ARCHIVED,
  LONG_NAME,
  LONG_NAMES,
  ONE_DINNER,
  SAMPLE,
  SMALL,
} from '../households';
import { fill, openSheet, openTab, swipeRow, tap, type Scene } from './scene';

const SEARCH = 'Search or add a dinner';
const LIST = 'Your list of dinners';
const OPEN_MENU = openTab('Menu');
const OPEN_BULK_SHEET = [OPEN_MENU, openSheet('Add several dinners')];
const OPEN_PASTE_LIST = [...OPEN_BULK_SHEET, tap('Paste a list')];
const SELECT_PRESETS = [
  tap('Quick start'),
  tap('Tacos', 'checkbox'),
  tap('Curry', 'checkbox'),
  tap('Roast chicken', 'checkbox'),
];
const ADD_DINNER = [OPEN_MENU, tap('Add a dinner')];
const EDIT_CHILI = [OPEN_MENU, tap(/^Chili/)];

export const MENU_SCENES: Scene[] = [
  {
    name: 'menu-empty',
    steps: [OPEN_MENU],
    expectedText: 'What do you usually cook?',
  },
  {
    name: 'menu-one-dinner',
    household: ONE_DINNER,
    steps: [OPEN_MENU],
    expectedText: '1 dinner',
  },
  {
    name: 'menu-full',
    household: SAMPLE,
    steps: [OPEN_MENU],
    expectedText: '21 dinners',
  },
  {
    name: 'menu-long-names',
    household: LONG_NAMES,
    steps: [OPEN_MENU],
    expectedText: '7 dinners',
  },
  {
    name: 'menu-no-result',
    household: SMALL,
    steps: [OPEN_MENU, fill(SEARCH, LONG_NAME)],
    expectedText: 'A new dinner',
  },
  {
    name: 'menu-query-too-long',
    household: SMALL,
    steps: [OPEN_MENU, fill(SEARCH, `${LONG_NAME}!`)],
    expectedText: 'too long to add',
  },
  {
    name: 'menu-archived',
    household: ALL_ARCHIVED,
    steps: [OPEN_MENU, tap('Archived (1)')],
    expectedText: 'Tacos',
  },
  {
    name: 'menu-swiped',
    household: SMALL,
    steps: [OPEN_MENU, swipeRow(/^Chili/)],
    expectedText: 'Had today',
  },
  {
    name: 'menu-bulk-sheet',
    household: SMALL,
    steps: OPEN_BULK_SHEET,
    expectedText: 'Paste a list',
  },
  {
    name: 'quick-start',
    steps: [tap('Quick start')],
    expectedText: 'What do you make?',
  },
  {
    name: 'quick-start-selected',
    steps: SELECT_PRESETS,
    expectedText: 'Add 3 dinners',
  },
  {
    name: 'quick-start-last-had-sheet',
    steps: [...SELECT_PRESETS, openSheet(/^Last had Tacos/)],
    expectedText: 'When did you last have it?',
  },
  {
    name: 'quick-start-already-added',
    household: SMALL,
    steps: [...OPEN_BULK_SHEET, tap('Quick start')],
    expectedText: 'What do you make?',
  },
  {
    name: 'paste-list-empty',
    household: SMALL,
    steps: OPEN_PASTE_LIST,
    expectedText: 'One dinner on each line',
  },
  {
    name: 'paste-list-preview',
    household: SMALL,
    steps: [
      ...OPEN_PASTE_LIST,
      fill(LIST, `- Tacos\n- Борщ\n1. 麻婆豆腐\n${LONG_NAME}\nборщ`),
    ],
    expectedText: 'To add (3)',
  },
  { name: 'editor-new', steps: ADD_DINNER, expectedText: 'New dinner' },
  {
    name: 'editor-empty-name',
    steps: [...ADD_DINNER, tap('Save')],
    expectedText: 'Give this dinner a name',
  },
  {
    name: 'editor-archived-duplicate',
    household: ALL_ARCHIVED,
    steps: [...ADD_DINNER, fill('Name', 'tacos'), tap('Save')],
    expectedText: 'Unarchive it',
  },
  {
    name: 'editor-notes-too-long',
    household: SMALL,
    steps: [
      ...EDIT_CHILI,
      fill('Notes', 'Stir well. '.repeat(20)),
      tap('Save'),
    ],
    expectedText: 'Notes can have',
  },
  {
    name: 'editor-existing',
    household: SMALL,
    steps: EDIT_CHILI,
    expectedText: 'Edit dinner',
  },
  {
    name: 'editor-history',
    household: SMALL,
    steps: EDIT_CHILI,
    expectedText: 'Delete dinner',
  },
  {
    name: 'editor-long-name',
    household: LONG_NAMES,
    steps: [OPEN_MENU, tap(/^Slow-cooked/)],
    expectedText: 'Edit dinner',
  },
  {
    name: 'editor-fixed-night-sheet',
    household: SMALL,
    steps: [...EDIT_CHILI, openSheet(/^Fixed night/)],
    expectedText: 'Every Monday',
  },
  {
    name: 'editor-add-date-sheet',
    household: SMALL,
    steps: [...EDIT_CHILI, openSheet('Add a date')],
    expectedText: 'When did you have it?',
  },
  {
    name: 'editor-discard-dialog',
    household: SMALL,
    steps: [...EDIT_CHILI, fill('Name', 'Chilli'), tap('Back')],
    expectedText: 'Discard your changes?',
  },
  {
    name: 'editor-delete-dialog',
    household: LONG_NAMES,
    steps: [OPEN_MENU, tap(/^Slow-cooked/), tap('Delete dinner')],
    expectedText: 'Delete “',
  },
];
