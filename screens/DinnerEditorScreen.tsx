import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import Button from '../components/Button';
import Section from '../components/Section';
import StackPage from '../components/StackPage';
import TextField from '../components/TextField';
import { countNotesLength } from '../domain/dinnerForm';
import { findDinnerById } from '../domain/dinnerLookup';
import { EFFORT_LABELS, FREQUENCY_LABELS } from '../domain/labels';
import { MAX_NOTES_LENGTH } from '../domain/names';
import { EFFORTS, FREQUENCIES } from '../domain/types';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useDeleteDinner } from '../hooks/useDeleteDinner';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import type { StackScreenProps } from '../navigation/types';
import {
  addDinnerByName,
  addDinners,
  updateDinner,
} from '../store/dinnerThunks';
import { selectDinners } from '../store/selectors';
import { toastDismissed } from '../store/toastSlice';
import ChoiceGroup from './editor/ChoiceGroup';
import DinnerHistory from './editor/DinnerHistory';
import DinnerOptions from './editor/DinnerOptions';
import NameField from './editor/NameField';
import { useDinnerForm } from './editor/useDinnerForm';

export default function DinnerEditorScreen({
  route,
  navigation,
}: StackScreenProps<'DinnerEditor'>) {
  const dispatch = useAppDispatch();
  const deleteDinner = useDeleteDinner();
  // Read once, so that the screen keeps its content while it closes after a delete.
  const [dinner] = useState(
    findDinnerById(useAppSelector(selectDinners), route.params.dinnerId),
  );
  const {
    form,
    updateForm,
    nameError,
    notesError,
    hasChanges,
    hasChangesBesidesName,
  } = useDinnerForm(dinner, route.params.initialName);
  const leaveScreen = useDiscardGuard(hasChanges);
  const [isNameErrorShown, setIsNameErrorShown] = useState(false);
  const nameRef = useRef<TextInput>(null);
  const notesRef = useRef<TextInput>(null);

  // An earlier undo could change this dinner underneath the form.
  useEffect(() => {
    dispatch(toastDismissed());
  }, [dispatch]);

  function saveDinner() {
    setIsNameErrorShown(nameError !== null);
    if (nameError || notesError) {
      (nameError ? nameRef : notesRef).current?.focus();
      return;
    }
    const isUnchanged = dinner && !hasChanges;
    if (
      isUnchanged ||
      dispatch(dinner ? updateDinner(dinner.id, form) : addDinners([form]))
    ) {
      leaveScreen();
    }
  }

  function unarchiveDuplicate() {
    if (dispatch(addDinnerByName(form.name))) {
      // Going back the ordinary way asks before the other typed values are lost.
      (hasChangesBesidesName ? navigation.goBack : leaveScreen)();
    }
  }

  return (
    <StackPage
      title={dinner ? 'Edit dinner' : 'New dinner'}
      footer={<Button label="Save" onPress={saveDinner} />}
    >
      <NameField
        inputRef={nameRef}
        name={form.name}
        error={isNameErrorShown ? nameError : null}
        isNewDinner={!dinner}
        onChangeName={name => updateForm({ name })}
        onUnarchiveDuplicate={unarchiveDuplicate}
      />
      <ChoiceGroup
        title="Effort"
        values={EFFORTS}
        labels={EFFORT_LABELS}
        selectedValue={form.effort}
        onSelect={effort => updateForm({ effort })}
      />
      <ChoiceGroup
        title="How often"
        values={FREQUENCIES}
        labels={FREQUENCY_LABELS}
        selectedValue={form.frequencyDays}
        onSelect={frequencyDays => updateForm({ frequencyDays })}
      />
      <Section title="Notes">
        <TextField
          inputRef={notesRef}
          accessibilityLabel="Notes"
          placeholder="Anything to remember? Optional."
          multiline
          value={form.notes}
          onChangeText={notes => updateForm({ notes })}
          counter={`${countNotesLength(form.notes)} / ${MAX_NOTES_LENGTH}`}
          error={notesError}
          className="max-h-40 min-h-[76px] pb-0 pt-3 font-body text-body"
        />
      </Section>
      <DinnerOptions dinner={dinner} form={form} onChange={updateForm} />
      {dinner && <DinnerHistory dinner={dinner} />}
      {dinner && (
        <Button
          label="Delete dinner"
          variant="destructiveLink"
          icon={Trash2}
          onPress={() => deleteDinner(dinner, leaveScreen)}
        />
      )}
    </StackPage>
  );
}
