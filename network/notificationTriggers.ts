import {focusManager, noop} from '@tanstack/react-query';
import {enableRefusedFlights, refreshAlarmPermission} from 'network/notificationPermission';
import {clearNotifications, syncNotifications} from 'network/notificationSync';
import type {Runtime} from 'network/runtime';
import {recordShownMessages, useNotificationStore} from 'stores/notificationStore';
import {useSessionStore} from 'stores/sessionStore';
import {useSettingsStore} from 'stores/settingsStore';

/** Syncs notifications at once and whenever an input changes. Returns the unsubscriber. */
export function startNotificationSync(runtime: Runtime): () => void {
  const {clock, push} = runtime.services;

  function requestSync(): void {
    syncNotifications(runtime).catch(noop);
  }

  function handleForeground(): void {
    syncNotifications(runtime, {shouldRenew: true}).catch(noop);
    enableRefusedFlights(runtime).catch(noop);
    refreshAlarmPermission(push).catch(noop);
  }

  const unsubscribers = [
    runtime.queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'success') {
        requestSync();
      }
    }),
    useSettingsStore.subscribe(requestSync),
    useNotificationStore.subscribe(({permission}, previousState) => {
      if (permission !== previousState.permission) {
        requestSync();
      }
    }),
    useSessionStore.subscribe(({account}, {account: previousAccount}) => {
      if (previousAccount && previousAccount.id !== account?.id) {
        clearNotifications(runtime).catch(noop);
      }
      requestSync();
    }),
    focusManager.subscribe(isFocused => {
      if (isFocused) {
        handleForeground();
      }
    }),
    push.onReceive(messageId => {
      recordShownMessages([messageId], clock.getTime());
      requestSync();
    }),
  ];
  handleForeground();
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
