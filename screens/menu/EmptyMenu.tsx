import BookOpen from 'lucide-react-native/icons/book-open';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import MessagePanel from '../../components/MessagePanel';
import { useBulkAddActions } from './useBulkAddActions';

export default function EmptyMenu() {
  const actions = useBulkAddActions();
  return (
    <MessagePanel
      icon={BookOpen}
      title="What do you usually cook?"
      message="Type a dinner above to add it, or add several at once."
    >
      <ListCard>
        {actions.map(action => (
          <ListRow key={action.title} {...action} />
        ))}
      </ListCard>
    </MessagePanel>
  );
}
