// Runs a session's background work: the outbox, and live updates while online in the foreground.
import { focusManager, onlineManager } from '@tanstack/react-query';

import { ALL_TOPICS, createLiveConnection } from './liveConnection';
import { invalidateTopics } from './queryClient';

/** Returns the function that stops the work. */
export const startSessionSync = ({ api, queryClient, outbox }) => {
  const liveConnection = createLiveConnection({
    api,
    onChange: topics =>
      topics.includes(ALL_TOPICS)
        ? queryClient.invalidateQueries()
        : invalidateTopics(queryClient, topics),
  });

  const applyDeviceState = () => {
    if (onlineManager.isOnline() && focusManager.isFocused()) {
      liveConnection.start();
    } else {
      liveConnection.stop();
    }
    outbox.sendAllItems();
  };

  const subscriptions = [onlineManager, focusManager].map(manager =>
    manager.subscribe(applyDeviceState),
  );
  outbox.start();
  applyDeviceState();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    liveConnection.stop();
    outbox.stop();
  };
};
