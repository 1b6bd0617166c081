import fc from 'fast-check';

/** Random deletions, and insertions of random bytes or of one of `tokens`. */
export function createEditsArbitrary(tokens: string[]) {
  const editArbitrary = fc.record({
    offset: fc.noBias(fc.nat()),
    deleteCount: fc.oneof(fc.nat(2), fc.nat(200)),
    insertion: fc.oneof(
      fc.uint8Array({ maxLength: 2 }),
      fc.constantFrom(...tokens).map(token => Buffer.from(token)),
    ),
  });
  return fc.array(editArbitrary, { minLength: 1, maxLength: 4 });
}

export function applyEdit(bytes, { offset, deleteCount, insertion }) {
  const start = offset % (bytes.length + 1);
  return Buffer.concat([bytes.subarray(0, start), insertion, bytes.subarray(start + deleteCount)]);
}
