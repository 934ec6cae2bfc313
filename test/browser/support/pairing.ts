import { button, control, stored } from './app';
import { starting } from './words';

export const pick = (page, words) => button(page, starting(words)).first().tap();
export const tickBox = (page, name) => control(page, 'checkbox', starting(`${name},`));
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export const storedDevice = async (page, name) => (await stored(page, 'devices')).find((each) => each.name === name);

export const liveDevice = (page, id) =>
  page.evaluate((deviceId) => globalThis.domaplan.session.homes.state.getState().owner.states.get(deviceId), id);

/** Sets the switches of the stand-in `permissions`, `native` or `network`. */
export const flip = (page, standIn, switches) =>
  page.evaluate(([name, state]) => globalThis.domaplan[name].switches.setState(state), [standIn, switches]);

export async function signIn(page, typed) {
  for (const [label, value] of Object.entries(typed)) await field(page, label).fill(value);
  await button(page, 'Connect').tap();
}

/** From the first step of Add device to the list of a loopback hub's devices. */
export async function connectHub(page, { address, token }) {
  await pick(page, 'Local network');
  await pick(page, 'Home Assistant');
  await signIn(page, { Address: address, 'Access token': token });
}
