import { useState } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import { selectIsPro } from '../store/selectors';
import ProActive from './upgrade/ProActive';
import ProOffer from './upgrade/ProOffer';

export default function UpgradeScreen() {
  const isPro = useAppSelector(selectIsPro);
  const [wasProOnOpen] = useState(isPro);
  return isPro ? <ProActive isNewlyUnlocked={!wasProOnOpen} /> : <ProOffer />;
}
