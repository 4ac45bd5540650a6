// Runs a session's background work: the outbox, and live updates while online in the foreground.
import { focusManager, onlineManager } from '@tanstack/react-query';

import { ALL_TOPICS, createLiveConnection } from './liveConnection';
import { invalidateTopics } from './queryClient';

const QUIET_CHECK_INTERVAL_MS = 20_000;

/** Returns the function that stops the work. */
export const startSessionSync = ({ api, queryClient, outbox, getIsQuiet }) => {
  const liveConnection = createLiveConnection({
    api,
    onChange: topics =>
      topics.includes(ALL_TOPICS)
        ? queryClient.invalidateQueries()
        : invalidateTopics(queryClient, topics),
  });

  let quietTimerId;

  const applyDeviceState = () => {
    const isActive = onlineManager.isOnline() && focusManager.isFocused();
    clearTimeout(quietTimerId);
    if (!isActive) {
      liveConnection.stop();
    }
    // Picking a photo for a report leaves the app and returns to it.
    if (getIsQuiet()) {
      quietTimerId = setTimeout(applyDeviceState, QUIET_CHECK_INTERVAL_MS);
      return;
    }
    if (isActive) {
      liveConnection.start();
    }
    outbox.sendAllItems();
  };

  const subscriptions = [onlineManager, focusManager].map(manager =>
    manager.subscribe(applyDeviceState),
  );
  outbox.start();
  applyDeviceState();

  return () => {
    clearTimeout(quietTimerId);
    subscriptions.forEach(unsubscribe => unsubscribe());
    liveConnection.stop();
    outbox.stop();
  };
};
