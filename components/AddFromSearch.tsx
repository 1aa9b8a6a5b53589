import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import { validateName } from '../domain/dinnerForm';
import { normalizeName } from '../domain/names';
import { useAppSelector } from '../hooks/useAppStore';
import { selectDinners } from '../store/selectors';
import Card from './Card';
import ListRow from './ListRow';
import Notice from './Notice';

interface AddFromSearchProps {
  query: string;
  onAdd: (name: string) => void;
}

/** Offers to add or unarchive `query` unless an active dinner has exactly that name. */
export default function AddFromSearch({ query, onAdd }: AddFromSearchProps) {
  const error = validateName(query, useAppSelector(selectDinners));
  if (error?.reason === 'tooLong') {
    return (
      <Notice title="That name is too long to add" message={error.message} />
    );
  }
  const archivedDinner =
    error?.reason === 'duplicate' && error.existingDinner.archived
      ? error.existingDinner
      : null;
  if (error && !archivedDinner) {
    return null;
  }
  const name = archivedDinner?.name ?? normalizeName(query);
  return (
    <Card>
      <ListRow
        title={`${archivedDinner ? 'Unarchive' : 'Add'} “${name}”`}
        description={
          archivedDinner ? 'It’s in your archive' : 'A new dinner for your menu'
        }
        icon={archivedDinner ? ArchiveRestore : Plus}
        accessory={null}
        onPress={() => onAdd(name)}
      />
    </Card>
  );
}
