import assert from 'node:assert/strict';

/** Every write that reached a phone's disk, with the true time and the version that it replaced there. */
export function createHistory(clock) {
  const writes = new Map();

  function follows(write, earlier) {
    return write.replaced !== undefined && (write.replaced === earlier || follows(write.replaced, earlier));
  }

  return {
    writes,
    /** Wraps a disk. `clockError()` is how far from the true time that phone's stamps may be by now. */
    watch: (disk, clockError) => {
      const held = new Map();
      const note = ({ type, id, writeId, data }) => {
        const key = `${type}/${id}`;
        const write = writes.get(writeId) ?? { key, data, at: clock.now, error: clockError(), replaced: held.get(key) };
        writes.set(writeId, write);
        held.set(key, write);
      };
      const set = (key, value) => {
        if (key === 'journal' || key.startsWith('record/')) [JSON.parse(value)].flat().forEach(note);
        disk.set(key, value);
      };
      return { ...disk, set };
    },

    /** A write may lose only to one that it did not follow, and that was not clearly earlier in true time. */
    assertNothingUndone: (finalRecords) => {
      const winners = new Map(finalRecords.map((record) => [`${record.type}/${record.id}`, record]));
      for (const write of writes.values()) {
        assert.ok(winners.has(write.key), `${write.key} was lost`);
        const { writeId, data } = winners.get(write.key);
        const winner = writes.get(writeId);
        assert.deepEqual(data, winner.data);
        assert.ok(!follows(write, winner), `${write.key} went back to a version that had been replaced`);

        let latest = 0;
        for (let each = winner, steps = 0; each; each = each.replaced, steps++) {
          latest = Math.max(latest, each.at + each.error + steps);
        }
        assert.ok(
          write.at - write.error <= latest,
          `${write.key} lost to an edit made ${write.at - winner.at} ms earlier`,
        );
      }
    },
  };
}
