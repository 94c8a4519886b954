import * as fc from 'fast-check';
import { z } from 'zod';

import { createTimeOrderedId } from './ids';

const epochMs = fc.integer({ min: 0, max: 2 ** 47 });
const uuidV4 = fc.uuid({ version: 4 });

test('an id is a version 7 UUID', () => {
  fc.assert(
    fc.property(epochMs, uuidV4, (time, uuid) => {
      expect(z.uuidv7().safeParse(createTimeOrderedId(time, uuid)).success).toBe(true);
    }),
  );
});

test('a later id sorts after an earlier one', () => {
  fc.assert(
    fc.property(epochMs, uuidV4, uuidV4, (time, firstUuid, secondUuid) => {
      expect(createTimeOrderedId(time + 1, secondUuid) > createTimeOrderedId(time, firstUuid)).toBe(
        true,
      );
    }),
  );
});
