import cameras from './cameras.json';
import common from './common.json';
import devices from './devices.json';
import editor from './editor.json';
import energy from './energy.json';
import pairing from './pairing.json';
import plan from './plan.json';
import premium from './premium.json';
import scenarios from './scenarios.json';
import shell from './shell.json';
import sync from './sync.json';
import widgets from './widgets.json';

export const de = { cameras, common, devices, editor, energy, pairing, plan, premium, scenarios, shell, sync, widgets };
