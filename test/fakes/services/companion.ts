/** One companion that records the published states and sends batches like a watch. */
export function createFakeCompanionServices() {
  const companion = {
    publishedStates: [],
    sendBatch: undefined,
    async publishState(state) {
      companion.publishedStates.push(state);
    },
    setBatchHandler(handleBatch) {
      companion.sendBatch = handleBatch;
    },
  };
  return { companions: [companion] };
}
