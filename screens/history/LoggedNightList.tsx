import { memo } from 'react';
import ListCard from '../../components/ListCard';
import NightRow from '../../components/NightRow';
import type { LoggedNight } from '../../domain/nights';
import type { LocalDate } from '../../domain/types';

interface LoggedNightListProps {
  nights: readonly LoggedNight[];
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

function LoggedNightList({
  nights,
  today,
  onSelectDate,
}: LoggedNightListProps) {
  return (
    <ListCard>
      {nights.map(night => (
        <NightRow
          key={night.date}
          night={night}
          isToday={night.date === today}
          onPress={() => onSelectDate(night.date)}
        />
      ))}
    </ListCard>
  );
}

export default memo(LoggedNightList);
