/**
 * FlatList props for a phone. Five screens of rows on either side of the viewport cover a fast fling,
 * and a batch is short enough not to delay a tap.
 */
export const LIST_BATCHING = { maxToRenderPerBatch: 8, windowSize: 11 };
