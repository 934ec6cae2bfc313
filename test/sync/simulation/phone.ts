import { RefusedEdit } from '../../../src/domain/records/change';
import { createSyncApi } from '../../../src/lib/api/sync-api';
import { SyncFailure } from '../../../src/lib/api/sync-failure';
import { createMemoryStorage } from '../../../src/lib/storage';
import { createRecords } from '../../../src/stores/records/records';
import { createBackups } from '../../../src/stores/sync/backups';
import { createExchange } from '../../../src/stores/sync/exchange';
import { fragileStorage } from '../../records/fragile-storage';

/** The app's own records, exchange and backups, over a disk that outlives crashes and a clock that is `skew` off. */
export function createPhone({ clock, history, network, newId, token }, skew) {
  const now = () => clock.now + skew;
  // Until it has heard from the server, a phone with a wrong clock cannot know when it made an edit.
  let clockError = skew === 0 ? 0 : Infinity;
  const disk = history.watch(createMemoryStorage(), () => clockError);
  const phone = { disk, surprises: [] };

  phone.launch = () => {
    phone.api?.close();
    if (phone.storage) phone.storage.writesLeft = -1;
    const storage = fragileStorage(disk);
    let lastPullTook;
    const fetch = async (url, request) => {
      if (storage.isKilled()) throw new TypeError('The app is dead');
      const sentAt = clock.now;
      const response = await network.fetch(url, request);
      if (url.startsWith('/sync')) lastPullTook = clock.now - sentAt;
      return response;
    };
    const api = createSyncApi({ url: '', fetch }, async () => ({ token }));
    const records = createRecords({ storage, newId, now });
    const setServerTime = (time) => {
      records.replica.setServerTime(time);
      if (!storage.isKilled()) clockError = Math.min(clockError, lastPullTook);
    };
    const replica = { ...records.replica, setServerTime };
    const exchange = createExchange({ api, replica, storage, now, onProgress: () => undefined });
    const backups = createBackups({ records, storage, newId }, () => exchange);
    Object.assign(phone, { storage, api, records, exchange, backups });
  };

  /** Lets work run on while other things happen. It may fail only in the ways that the app explains. */
  phone.begin = (work) =>
    void work.catch(
      (error) => error instanceof SyncFailure || error instanceof RefusedEdit || phone.surprises.push(error),
    );

  phone.launch();
  return phone;
}
