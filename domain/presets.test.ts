import { getNameKey } from './names';
import { PRESET_DINNERS } from './presets';

test('Quick start offers 30 different dinners', () => {
  expect(PRESET_DINNERS).toHaveLength(30);
  expect(
    new Set(PRESET_DINNERS.map(preset => getNameKey(preset.name))).size,
  ).toBe(30);
});

test('at least 10 presets are quick', () => {
  expect(
    PRESET_DINNERS.filter(preset => preset.effort === 'quick').length,
  ).toBeGreaterThanOrEqual(10);
});
