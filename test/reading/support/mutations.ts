import fc from 'fast-check';

/** Returns `count` seeded copies of `bytes`, each with ranges replaced or its end cut off. */
export function createMutations(
  bytes: Uint8Array,
  count: number,
): Uint8Array[] {
  const edit = fc.record({
    offset: fc.noBias(fc.nat(bytes.length)),
    deletedLength: fc.oneof(
      { arbitrary: fc.nat(40), weight: 9 },
      { arbitrary: fc.constant(Infinity), weight: 1 },
    ),
    inserted: fc.oneof(
      fc.string({ maxLength: 8 }),
      fc.constant(''),
      fc.uint8Array({ maxLength: 4 }),
    ),
  });
  return fc
    .sample(fc.array(edit, { minLength: 1, maxLength: 3 }), {
      seed: 20270107,
      numRuns: count,
    })
    .map(edits =>
      edits.reduce(
        (content, { offset, deletedLength, inserted }) =>
          Buffer.concat([
            content.subarray(0, offset),
            Buffer.from(inserted),
            content.subarray(offset + deletedLength),
          ]),
        bytes,
      ),
    );
}
