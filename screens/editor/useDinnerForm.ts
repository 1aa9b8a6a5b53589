import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  BLANK_DINNER_FORM,
  getDinnerForm,
  validateName,
  validateNotes,
  type DinnerForm,
} from '../../domain/dinnerForm';
import type { Dinner } from '../../domain/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectDinners } from '../../store/selectors';

/** Holds the typed values of `dinner`, or of a new dinner, with their validation. */
export function useDinnerForm(dinner: Dinner | undefined, initialName = '') {
  const savedForm = dinner ? getDinnerForm(dinner) : BLANK_DINNER_FORM;
  const [form, setForm] = useState(
    dinner ? savedForm : { ...savedForm, name: initialName },
  );
  const dinners = useAppSelector(selectDinners);

  return {
    form,
    updateForm: (fields: Partial<DinnerForm>) =>
      setForm(previous => ({ ...previous, ...fields })),
    nameError: validateName(form.name, dinners, dinner?.id),
    notesError: validateNotes(form.notes),
    hasChanges: !shallowEqual(form, savedForm),
    hasChangesBesidesName: !shallowEqual(
      { ...form, name: savedForm.name },
      savedForm,
    ),
  };
}
