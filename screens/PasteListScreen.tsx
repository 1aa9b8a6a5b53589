import { useMemo, useState } from 'react';
import Button from '../components/Button';
import StackPage from '../components/StackPage';
import TextField from '../components/TextField';
import ThemedText from '../components/ThemedText';
import { BLANK_DINNER_FORM } from '../domain/dinnerForm';
import { formatCount } from '../domain/labels';
import { MAX_NAME_LENGTH } from '../domain/names';
import { MAX_PASTED_NAME_COUNT, parsePastedList } from '../domain/pastedList';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { addDinners } from '../store/dinnerThunks';
import { selectDinners } from '../store/selectors';
import NamePreview from './pasteList/NamePreview';

const SKIP_REASONS = {
  onMenu: 'Already on your menu',
  archived: 'Already in your archive',
  repeated: 'Listed twice',
  tooLong: `Too long: over ${MAX_NAME_LENGTH} characters`,
};

const LIMIT_MESSAGE = `That’s more than ${MAX_PASTED_NAME_COUNT} dinners. Paste a shorter list.`;

export default function PasteListScreen() {
  const dispatch = useAppDispatch();
  // Read once, so that the preview does not change while the screen closes after saving.
  const [dinners] = useState(useAppSelector(selectDinners));
  const [text, setText] = useState('');
  const leaveScreen = useDiscardGuard(text.trim() !== '');

  const list = useMemo(() => parsePastedList(text, dinners), [text, dinners]);
  const { names, skipped } = list.isOverLimit
    ? { names: [], skipped: [] }
    : list;

  function addPastedDinners() {
    if (
      dispatch(addDinners(names.map(name => ({ ...BLANK_DINNER_FORM, name }))))
    ) {
      leaveScreen();
    }
  }

  return (
    <StackPage
      title="Paste a list"
      footer={
        <Button
          label={
            names.length > 0
              ? `Add ${formatCount(names.length, 'dinner')}`
              : 'Add dinners'
          }
          isDisabled={names.length === 0}
          onPress={addPastedDinners}
        />
      }
    >
      <ThemedText color="textSecondary">
        One dinner on each line, or all on one line with commas. Bullets and
        numbers are fine.
      </ThemedText>
      <TextField
        accessibilityLabel="Your list of dinners"
        placeholder={'Tacos\nRoast chicken\nMushroom risotto'}
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
        error={list.isOverLimit ? LIMIT_MESSAGE : null}
        className="h-40 py-3 font-body text-body"
      />
      <NamePreview
        title="Skipped"
        entries={skipped.map(({ name, reason }) => ({
          name,
          note: SKIP_REASONS[reason],
        }))}
      />
      <NamePreview title="To add" entries={names.map(name => ({ name }))} />
    </StackPage>
  );
}
