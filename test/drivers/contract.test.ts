import { homeAssistantDriver } from '../../adapters/drivers/home-assistant';
import { memoryNetwork } from '../../dev/stand-ins/network/far-end';
import { HUB_TOKEN, standInHub } from '../../dev/stand-ins/network/hub';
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
