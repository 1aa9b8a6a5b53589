import { useOverlays } from '../hooks/useOverlays';
import ListCard from './ListCard';
import ListRow, { type ListRowProps } from './ListRow';
import Sheet from './Sheet';

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: readonly ListRowProps[];
}

export default function ActionSheet({
  title,
  subtitle,
  actions,
}: ActionSheetProps) {
  const { closeSheet } = useOverlays();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <ListCard>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              closeSheet();
              action.onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
