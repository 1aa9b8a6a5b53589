import Zap from 'lucide-react-native/icons/zap';
import Badge from '../components/Badge';
import TabPage from '../components/TabPage';
import { formatLongDate } from '../domain/labels';
import { useAppSelector } from '../hooks/useAppStore';
import {
  selectCatchUpNights,
  selectDinners,
  selectTonight,
} from '../store/selectors';
import CatchUpCard from './tonight/CatchUpCard';
import ComingUp from './tonight/ComingUp';
import FirstRun from './tonight/FirstRun';
import TonightChoice from './tonight/TonightChoice';

export default function TonightScreen() {
  const hasDinners = useAppSelector(selectDinners).length > 0;
  const tonight = useAppSelector(selectTonight);
  const catchUpNights = useAppSelector(selectCatchUpNights);
  const { night } = tonight;

  if (!hasDinners) {
    return <FirstRun />;
  }
  return (
    <TabPage
      title="Tonight"
      subtitle={formatLongDate(night.date)}
      accessory={
        night.isBusy &&
        night.state !== 'logged' && (
          <Badge label="Quick only" tone="warning" icon={Zap} />
        )
      }
    >
      {catchUpNights.length > 0 && <CatchUpCard nights={catchUpNights} />}
      <TonightChoice
        key={night.date}
        tonight={tonight}
        isCompact={catchUpNights.length > 0}
      />
      <ComingUp />
    </TabPage>
  );
}
