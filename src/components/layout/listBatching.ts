/** FlatList props that keep each batch of off-screen rows short, so that a tap never waits long. */
export const LIST_BATCHING = { maxToRenderPerBatch: 4, windowSize: 3 };
