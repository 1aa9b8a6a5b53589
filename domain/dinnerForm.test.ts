import { buildDinner } from '../test/builders';
import { BLANK_DINNER_FORM, validateName, validateNotes } from './dinnerForm';

test('a new dinner is prefilled as medium effort, every 2 weeks', () => {
  expect(BLANK_DINNER_FORM).toMatchObject({
    effort: 'medium',
    frequencyDays: 14,
  });
});

test.each(['', '  \n', '\u200B'])('the name %j is empty', text => {
  expect(validateName(text, [])?.reason).toBe('empty');
});

test.each(['a', '🌮', 'e\u0302'])(
  'a name holds 60 of %j but not 61',
  character => {
    expect(validateName(character.repeat(60), [])).toBeNull();
    expect(validateName(character.repeat(61), [])?.reason).toBe('tooLong');
  },
);

test.each([
  ['Борщ', 'борщ'],
  ['Fish tacos', ' FISH   tacos '],
])('with "%s" on the menu, "%s" is refused', (name, text) => {
  expect(validateName(text, [buildDinner(name)])).toMatchObject({
    reason: 'duplicate',
    message: `“${name}” is already on your menu.`,
  });
});

test('the name of an archived dinner is refused, and the error carries that dinner', () => {
  const dinner = buildDinner('Tacos', { archived: true });

  expect(validateName('tacos', [dinner])).toEqual({
    reason: 'duplicate',
    message: '“Tacos” is already in your archive.',
    existingDinner: dinner,
  });
});

test('the edited dinner may keep its own name', () => {
  expect(validateName('TACOS', [buildDinner('Tacos')], 'Tacos')).toBeNull();
});

test('notes hold 200 code points but not 201', () => {
  expect(validateNotes('🌮'.repeat(200))).toBeNull();
  expect(validateNotes('🌮'.repeat(201))).toBe(
    'Notes can have up to 200 characters.',
  );
});
