/** Stands in for one direction of WatchConnectivity, between two tabs of one browser profile. */
export function openWatchChannel(direction: 'toPhone' | 'toWatch') {
  const channel = new BroadcastChannel(`aydede-${direction}`);
  return {
    sendMessage(message: object): void {
      channel.postMessage(JSON.stringify(message));
    },
    setMessageHandler(handleMessage: (message: unknown) => void): void {
      channel.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    },
  };
}
