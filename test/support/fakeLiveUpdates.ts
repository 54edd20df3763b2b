/** Live updates without a socket. `connections` holds the options of each open connection. */
export function createFakeLiveUpdates() {
  const liveUpdates = {
    connections: [],
    isReachable: true,
    connect(options) {
      liveUpdates.connections.push(options);
      return {
        isConnected: () => liveUpdates.isReachable,
        disconnect() {
          liveUpdates.connections = liveUpdates.connections.filter(other => other !== options);
        },
      };
    },
  };
  return liveUpdates;
}
