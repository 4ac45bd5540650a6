// Feeds connectivity and foreground changes to TanStack Query, which refetches on both.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const useDeviceStateSync = ({ connectivity }) => {
  useEffect(() => {
    onlineManager.setEventListener(setOnline => connectivity.subscribe(setOnline));
    focusManager.setEventListener(setFocused => {
      const subscription = AppState.addEventListener('change', state =>
        setFocused(state === 'active'),
      );
      return () => subscription.remove();
    });
  }, [connectivity]);
};

export const getIsOnline = () => onlineManager.isOnline();

export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, getIsOnline);
