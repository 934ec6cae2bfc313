import type { DriverDefinition, FoundDevice } from '@/services/device-driver';
import { toDriverFailure } from '@/services/driver-failure';
import common from '@/translations/en/common.json';

import { networkDrivers } from '../adapters/drivers/network-drivers';
import { nodeNetwork } from './node-network';

/** The address fills the driver's first field, and the secret its last secret one. */
async function probe(
  { fields, pair, open }: DriverDefinition,
  address: string,
  secret: string,
): Promise<FoundDevice[]> {
  const secretField = fields.findLast(({ type }) => type === 'secret');
  const input = fields.map((field, at) => [field.name, at === 0 ? address : field === secretField ? secret : '']);
  const driver = open(await pair(Object.fromEntries(input)), async () => undefined);
  return driver.listDevices().finally(driver.close);
}

function print(devices: FoundDevice[]): void {
  const rows = devices.map(({ handle, name, kind, room, reachable, capabilities, values }) => {
    return { handle, name, kind, room, reachable, capabilities, values };
  });
  console.log(JSON.stringify(rows, null, 2));
}

function fail(error: unknown): void {
  const { code, advice } = toDriverFailure(error);
  console.error(`${code}: ${advice?.en ?? common.failure[code]}`);
  if (code === 'unauthorized' && !process.env.PROBE_SECRET) console.error('Put the token or password in PROBE_SECRET.');
  process.exitCode = 1;
}

const drivers = networkDrivers(nodeNetwork);
const [id, address] = process.argv.slice(2);
const definition = drivers.find((each) => each.id === id);
if (definition && address) {
  probe(definition, address, process.env.PROBE_SECRET ?? '').then(print, fail);
} else {
  console.error(`Usage: PROBE_SECRET=... npm run probe -- <${drivers.map((each) => each.id).join('|')}> ADDRESS`);
  process.exitCode = 2;
}
