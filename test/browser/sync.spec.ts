import { button, control, launch, launchWith, sentCommands, sheet, stored, tab, text, visit } from './support/app';
import { expectStatus, joinFromWelcome, setCloud, signInWith, syncNow, test, turnOnSync } from './support/sync';
import { expect } from './support/test';

import { create, remove, rename } from '../records/changes';

const lamps = [1, 2, 3, 4, 5].map((n) => create.device(`sofa-lamp~${n}`, { name: `Lamp ${n}` }));
const HOME = { records: [create.property(), create.floor(), create.room(), ...lamps] };

const edit = (page, changes) =>
  page.evaluate((all) => void globalThis.domaplan.session.homes.state.getState().owner.records.apply(all), changes);
const names = async (page, list) => (await stored(page, list)).map(({ name }) => name);
