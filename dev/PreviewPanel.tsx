import WidgetShowcase from '../components/widgets/WidgetShowcase';
import { EMPTY_HOUSEHOLD } from '../domain/household';
import { getLocalDate } from '../domain/localTime';
import { BILLING_FAILURES } from '../domain/subscription';
import type { Household } from '../domain/types';
import type { WidgetSnapshot } from '../domain/widgetSnapshot';
import {
  DAY_OFFSET_KEY,
  billing,
  clock,
  getDayOffset,
  reminders,
} from './previewServices';
import { createSampleHousehold } from './sampleHousehold';
import { storeHousehold } from './standIns/browserDatabase';
import type { FakeBillingOutcome } from './standIns/fakeBilling';

async function restartWith(household: Household) {
  await storeHousehold(household);
  location.assign('/');
}

function loadSample() {
  restartWith(createSampleHousehold(getLocalDate(clock.getNow(), clock)));
}

function resetPreview() {
  localStorage.clear();
  restartWith(EMPTY_HOUSEHOLD);
}

function advanceDay() {
  localStorage.setItem(DAY_OFFSET_KEY, String(getDayOffset() + 1));
  // react-native-web reports this event as a return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

interface PreviewPanelProps {
  /** The last snapshot that the app wrote. */
  snapshot: WidgetSnapshot | null;
}

export default function PreviewPanel({ snapshot }: PreviewPanelProps) {
  const display = snapshot?.week[0]?.display;
  return (
    <>
      <h2>Preview</h2>
      <button onClick={loadSample}>Load a sample household</button>
      <button onClick={advanceDay}>Advance a day</button>
      <button onClick={resetPreview}>Reset</button>
      <label>
        Store outcome
        <select
          onChange={({ target }) =>
            (billing.outcome = target.value as FakeBillingOutcome)
          }
        >
          {['success', ...BILLING_FAILURES].map(outcome => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
      <label>
        Notification permission
        <select
          onChange={({ target }) =>
            (reminders.permissionStatus = target.value as 'granted' | 'denied')
          }
        >
          <option>granted</option>
          <option>denied</option>
        </select>
      </label>
      <button onClick={() => billing.setSubscribedExternally(!snapshot?.isPro)}>
        {snapshot?.isPro ? 'End the subscription' : 'Approve a purchase'}
      </button>
      {snapshot && display && (
        <>
          <h2>Widgets</h2>
          <p>
            Tonight:{' '}
            {[display.title, display.detail].filter(Boolean).join(' · ')}
          </p>
          <p>Pro widgets: {snapshot.isPro ? 'unlocked' : 'Upgrade to use'}</p>
          <WidgetShowcase snapshot={snapshot} />
        </>
      )}
    </>
  );
}
