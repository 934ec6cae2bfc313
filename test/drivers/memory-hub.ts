import { homeAssistantDriver } from '../../adapters/drivers/home-assistant';
import { memoryNetwork } from '../../dev/stand-ins/network/far-end';
import { HUB_TOKEN, standInHub } from '../../dev/stand-ins/network/hub';
import { connect } from './harness';

/** The Home Assistant driver, paired with a stand-in hub that has these options. */
export async function connectHub(options = {}) {
  const hub = standInHub(options);
  const definition = homeAssistantDriver(memoryNetwork({ 'hub:8123': hub }));
  return { hub, ...(await connect(definition, { address: 'hub', token: HUB_TOKEN })) };
}

export const measures = (deviceClass, unit) => ({
  device_class: deviceClass,
  unit_of_measurement: unit,
  state_class: 'total',
});
