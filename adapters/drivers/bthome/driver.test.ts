import { standInRadio } from '../../../dev/stand-ins/native-drivers/radio';
import { describeContract } from '../../../test/drivers/contract';
import { connect, pass, settled, watch, withFakeTime } from '../../../test/drivers/harness';
import { bthomeDriver } from '.';

const MINUTE = 60_000;
const WARM = '40025c08';

function onAir(data) {
  const air = { state: 'on', senders: [] };
  const send = (hex) => void (air.senders = hex ? [{ id: '02:00:00:00:AB:CD', name: null, data: hex }] : []);
  const radio = standInRadio(() => air);
  send(data);
  return { air, send, radio, definition: bthomeDriver(radio) };
}

describeContract('BTHome', {
  faults: ['silence', 'dropped', 'cut', 'oversized', 'malformed'],
  failures: { dropped: ['radioOff'] },
  pairsOffline: true,
  start: () => {
    const { air, send, radio, definition } = onAir(WARM);
    const spoilt = { silence: '', cut: '40025c', oversized: WARM + '0150'.repeat(200), malformed: 'ffffff' };
    const inflict = (fault) => {
      air.state = fault === 'dropped' ? 'off' : 'on';
      send(spoilt[fault] ?? WARM);
    };
    return { definition, input: {}, inflict, openCount: radio.scanCount };
  },
});

describe('a BTHome sensor', () => {
  withFakeTime();

  test('keeps measurements that come in turns, and tells of a repeat only now and then', async () => {
    const { definition, send } = onAir(WARM);
    const { driver, list } = await connect(definition, {});
    const heard = watch(driver, list);
    send('402e30');
    await pass(20_000);
    expect(heard.reports.map(({ values }) => values)).toEqual([
      { temperature: 21.4 },
      { temperature: 21.4, humidity: 48 },
    ]);
    await pass(20_000);
    expect(heard.reports).toHaveLength(3);
  });

  test('gives each other measurement its own device and unit, apart from its cell’s voltage', async () => {
    const { list } = await connect(onAir('400150025c0804a086010cb80b122003').definition, {});
    expect(list.map(({ name, values, traits }) => [name, values, traits.deviceClass])).toEqual([
      ['BTHome ABCD', { battery: 80, temperature: 21.4 }, undefined],
      ['BTHome ABCD (hPa)', { battery: 80, reading: 1000 }, 'pressure'],
      ['BTHome ABCD (ppm)', { battery: 80, reading: 800 }, 'co2'],
    ]);
  });

  test.each([
    ['an encrypted one', '41025c08025c0801000000', /encrypted/],
    ['a button', '4401643a01', /no measurement/],
  ])('%s is listed as not compatible, with no values', async (_, data, why) => {
    const { list } = await connect(onAir(data).definition, {});
    expect(list.map(({ incompatible, values }) => [incompatible.en, values])).toEqual([
      [expect.stringMatching(why), {}],
    ]);
  });

  test.each([
    ['that sends on a trigger is', '442d01', true],
    ['that sends all the time is not', WARM, false],
  ])('%s vouched for while silent, also after a restart', async (_, data, isVouched) => {
    const { list } = await connect(onAir(data).definition, {});
    const { driver } = await connect(onAir('').definition, {});
    const onAlive = jest.fn();
    driver.subscribe(list, { onAlive });
    await pass(10 * MINUTE);
    onAlive.mockClear();
    await pass(MINUTE);
    expect(onAlive.mock.calls.flat(2).includes(list[0].handle)).toBe(isVouched);
  });

  test('turns up while the list is watched; one scan serves all, and ends when nobody listens', async () => {
    const { definition, send, radio } = onAir('');
    const scan = jest.spyOn(radio, 'scan');
    const { driver, list } = await connect(definition, {});
    const lists = [];
    const stop = driver.watchDevices((devices) => lists.push(devices.length));
    send(WARM);
    await pass(MINUTE);
    expect([list, lists, scan.mock.calls.length]).toEqual([[], [0, 1], 1]);
    stop();
    await pass(MINUTE);
    expect(radio.scanCount()).toBe(0);
  });

  test.each([
    ['off', 'radioOff'],
    ['denied', 'permission'],
  ])('cannot be listed with the radio %s', async (state, code) => {
    const { air, definition } = onAir(WARM);
    air.state = state;
    await expect(settled(definition.open().listDevices())).rejects.toMatchObject({ code });
  });
});
