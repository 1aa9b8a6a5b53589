import { memo } from 'react';
import DinnerRow from '../../components/DinnerRow';
import ListCell from '../../components/ListCell';
import type { MealChoice } from '../../domain/mealChoice';
import type { PickerOption } from './pickerOptions';

interface PickerRowProps extends PickerOption {
  isFirst: boolean;
  isLast: boolean;
  onChoose: (choice: MealChoice) => void;
}

function PickerRow({ isFirst, isLast, onChoose, ...option }: PickerRowProps) {
  return (
    <ListCell isFirst={isFirst} isLast={isLast}>
      <DinnerRow
        {...option}
        onPress={() => onChoose({ kind: 'dinner', dinner: option.dinner })}
      />
    </ListCell>
  );
}

export default memo(PickerRow);
