import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getNextMidnight } from '../domain/localTime';
import { refreshEntitlement } from '../store/billingThunks';
import { refreshDeviceState, refreshToday } from '../store/lifecycleThunks';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

/** Refreshes the store on foreground, at local midnight and when a purchase changes. */
export function useDeviceRefresh(): void {
  const dispatch = useAppDispatch();
  const { clock, subscribeToPurchases } = useServices();

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout>;
    function scheduleMidnightRefresh() {
      clearTimeout(midnightTimer);
      const now = clock.getNow();
      midnightTimer = setTimeout(
        () => {
          dispatch(refreshToday());
          scheduleMidnightRefresh();
        },
        getNextMidnight(now, clock) - now,
      );
    }

    scheduleMidnightRefresh();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(refreshDeviceState());
        scheduleMidnightRefresh();
      }
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [clock, dispatch]);

  useEffect(
    () => subscribeToPurchases(() => dispatch(refreshEntitlement())),
    [dispatch, subscribeToPurchases],
  );
}
