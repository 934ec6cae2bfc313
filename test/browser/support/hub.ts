import { startHub } from '../../drivers/loopback';
import { test as base } from './test';

/** Adds `hub`, a Home Assistant on loopback. `test.use({ hubOptions })` gives it other entities or statistics. */
export const test = base.extend({
  hubOptions: [{}, { option: true }],
  hub: [
    async ({ hubOptions }, run) => {
      const hub = await startHub(hubOptions);
      await run(hub);
      await hub.stop();
    },
    // Set up before the page, so that it outlives the page's socket.
    { auto: true },
  ],
});

/** Puts these devices of the hub in the sample's first room, without going through the Add device screens. */
export function addFromHub(page, { address, token }, names) {
  return page.evaluate(
    async ([input, wanted]) => {
      const { services, homes } = globalThis.domaplan.session;
      const { connections, records } = homes.state.getState().owner;
      const definition = services.drivers.find(({ id }) => id === 'home-assistant');
      const { id: connectionId } = await connections.add(definition.id, await definition.pair(input));
      const listed = await (await connections.driver(connectionId)).listDevices();
      const found = listed.filter(({ name }) => wanted.includes(name));
      const { properties, rooms } = records.view.getState();
      const [{ id: roomId, floorId, polygon }] = rooms;
      const place = { propertyId: properties[0].id, floorId, roomId, zoneId: null, integration: 'lan' };

      connections.link(found.map(({ handle }, at) => ({ deviceId: `hub-${at}`, connectionId, handle })));
      records.apply(
        found.map(({ name, kind, capabilities, traits, fingerprint }, at) => {
          const position = { x: polygon[0].x + 1 + 2 * at, y: polygon[0].y + 1 };
          const fields = { ...place, name, kind, capabilities, traits, fingerprint, position };
          return { type: 'device', id: `hub-${at}`, fields: { ...fields, createdAt: new Date().toISOString() } };
        }),
      );
    },
    [{ address, token }, names],
  );
}
