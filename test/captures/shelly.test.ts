import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';

import { shellyDriver } from '../../adapters/drivers/shelly';
import { memoryNetwork } from '../../dev/stand-ins/network/far-end';
import { standInShelly } from '../../dev/stand-ins/network/shelly';
import { capturesIn, openFor, summary } from './support/drivers';

const RELAY = 'plug on=false runMinutes';
const NOT_COMPATIBLE = [];
const EXPECTED = {
  '2pm_gen3': Array(2).fill(`${RELAY} powerW=0 energyKwh=0`),
  '2pm_gen3_cover': ['shutter move open activity=idle powerW=0 energyKwh=0'],
  'blu_gateway_SNGW-BT01': NOT_COMPATIBLE,
  cury_gen4: NOT_COMPATIBLE,
  'fk-06x_gen3_irrigation': Array(6).fill('irrigation on=false'),
  'plus_1pm_SNSW-001P16EU': ['light on=false runMinutes powerW=0 energyKwh=0.110046'],
  'plus_plug_s_SNPL-00112EU': ['plug on=true runMinutes powerW=2.7 energyKwh=7.258589'],
  presence_gen4: ['sensor motion=true', 'sensor motion=true', 'sensor motion=false'],
  pro1cb_gen2: NOT_COMPATIBLE,
  'pro_3_SPSW-003XE16EU': Array(3).fill(RELAY),
  'pro_3em_SPEM-003CEBEU': ['energyMonitor powerW=558.965 energyKwh=2589.77339'],
  st1820_gen3: ['thermostat targetTemperature=27 mode=heat(off,heat) temperature=25.5 humidity=59'],
  'wall_display_SAWD-0A1XX10EU1': [
    'sensor temperature=21.3 humidity=43.8 illuminance=30',
    'thermostat targetTemperature=21 mode=heat(off,heat) temperature=21.3 activity=idle',
  ],
  shelly2pmg3: ['shutter position=100 move activity=idle powerW=0 energyKwh=0.314614'],
  shellyblugatewaygen3: ['thermostat targetTemperature=19 temperature=21 battery=100 activity=idle'],
  shellymini1gen4: [RELAY],
};

async function connect(context, farEnd, password = '') {
  const definition = shellyDriver(memoryNetwork({ shelly: farEnd }));
  return openFor(context, definition, await definition.pair({ address: 'shelly', password }));
}

async function checkUnit(context, name, options) {
  const devices = await connect(context, standInShelly(options)).then(
    (driver) => driver.listDevices(),
    (failure) => (failure.code === 'incompatible' ? NOT_COMPATIBLE : assert.fail(failure)),
  );
  if (name in EXPECTED) return assert.deepEqual(devices.map(summary), EXPECTED[name]);
  for (const [key, { output }] of Object.entries(options.status).filter(([each]) => /^(switch|light):/.test(each))) {
    assert.equal(devices.find(({ handle }) => handle === key)?.values.on, output, key);
  }
}

for (const [name, { shelly: info, config, status }] of capturesIn('shelly/gen2plus')) {
  test(`Shelly: ${name}`, (context) => checkUnit(context, name, { info, config, status }));
}

for (const [name, { shelly: info }] of capturesIn('shelly/gen1')) {
  test(`Shelly: ${name} is pointed to Home Assistant`, (context) =>
    assert.rejects(connect(context, standInShelly({ info })), {
      code: 'incompatible',
      message: /first-generation.*Home Assistant/,
    }));
}

const replies = capturesIn('shelly/rpc');

function unitFromReplies(unit) {
  const reply = (method) => replies.get(`${unit}/${method}`);
  const page = reply('Shelly.GetComponents');
  return {
    info: reply('Shelly.GetDeviceInfo') ?? { id: unit, gen: 2 },
    config: reply('Shelly.GetConfig') ?? { sys: {} },
    status: reply('Shelly.GetStatus'),
    results: page && { 'Shelly.GetComponents': () => page },
  };
}

for (const [unit] of [...replies.keys()]
  .filter((name) => name.endsWith('/Shelly.GetStatus'))
  .map((name) => name.split('/'))) {
  test(`Shelly: the replies of ${unit}`, (context) => checkUnit(context, unit, unitFromReplies(unit)));
}

const closing = replies.get('shelly2pmg3/Cover.GetStatus');

test('Shelly: a shutter on its way', { skip: !closing }, async (context) => {
  const shelly = standInShelly(unitFromReplies('shelly2pmg3'));
  const driver = await connect(context, shelly);
  shelly.set('cover:0', closing);
  const { values } = await driver.readState({ handle: 'cover:0' });
  assert.deepEqual(values, { position: 51, activity: 'closing', powerW: 123.1, energyKwh: 0.314801 });
});

const challenge = replies.get('shellyplus2pm/Cover.Close_auth_failure');

test('Shelly: a real unit’s password challenge is answered', { skip: !challenge }, async (context) => {
  const hash = (text) => createHash('sha256').update(text).digest('hex');
  const { realm, nonce } = JSON.parse(challenge.error.message);
  const shelly = standInShelly({ info: replies.get('shellyplus2pm/shelly') });
  const accept = (peer, request) => {
    const far = shelly.accept(peer, request);
    const onText = (text) => {
      const { id, auth, method } = JSON.parse(text);
      return auth || method === 'Shelly.GetDeviceInfo'
        ? far.onText(text)
        : peer.send(JSON.stringify({ ...challenge, id }));
    };
    return { ...far, onText };
  };
  await connect(context, { ...shelly, accept }, 'sésame');

  const { cnonce, response } = shelly.received.find(({ auth }) => auth).auth;
  assert.equal(
    response,
    hash(`${hash(`admin:${realm}:sésame`)}:${nonce}:1:${cnonce}:auth:${hash('dummy_method:dummy_uri')}`),
  );
});
