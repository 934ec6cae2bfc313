import { automowerDriver } from '../../adapters/drivers/automower';
import { homeAssistantDriver } from '../../adapters/drivers/home-assistant';
import { shellyDriver } from '../../adapters/drivers/shelly';
import { memoryNetwork } from '../../dev/stand-ins/network/far-end';
import { HUB_TOKEN, standInHub } from '../../dev/stand-ins/network/hub';
import { HUSQVARNA_LOGIN, standInHusqvarna } from '../../dev/stand-ins/network/husqvarna';
import { standInShelly } from '../../dev/stand-ins/network/shelly';
import { describeContract } from './contract';
import { faultyNetwork, NETWORK_FAULTS } from './faulty-network';

describeContract('Home Assistant', {
  faults: NETWORK_FAULTS,
  command: ['targetTemperature', 27],
  hasLogin: true,
  start: () => {
    const hub = standInHub();
    const { network, inflict, openCount } = faultyNetwork(memoryNetwork({ 'hub.local:8123': hub }));
    return {
      definition: homeAssistantDriver(network),
      input: { address: 'hub.local', token: HUB_TOKEN },
      inflict,
      openCount,
      refuse: () => hub.set('climate.hot_tub', 'heat', { min_temp: 30 }),
      revoke: () => hub.hangUp('another-token'),
    };
  },
});

describeContract('Shelly', {
  faults: NETWORK_FAULTS,
  command: ['on', true],
  hasLogin: true,
  start: () => {
    const shelly = standInShelly({ password: 'shed door' });
    const { network, inflict, openCount } = faultyNetwork(memoryNetwork({ 'shelly.local': shelly }));
    return {
      definition: shellyDriver(network),
      input: { address: 'shelly.local', password: 'shed door' },
      inflict,
      openCount,
      refuse: () => {
        shelly.results['Switch.Set'] = () => {
          throw new Error('Overpower condition present');
        };
      },
      revoke: () => shelly.hangUp('another password'),
    };
  },
});

describeContract('Automower', {
  faults: NETWORK_FAULTS,
  command: ['mow', 'start'],
  hasLogin: true,
  start: () => {
    const server = standInHusqvarna();
    const { network, inflict, openCount } = faultyNetwork(memoryNetwork(server.hosts));
    return {
      definition: automowerDriver(network),
      input: HUSQVARNA_LOGIN,
      inflict,
      openCount,
      refuse: () => (server.mowers[0].attributes.mower = { state: 'STOPPED' }),
      revoke: () => server.hangUp('another-secret'),
    };
  },
});
