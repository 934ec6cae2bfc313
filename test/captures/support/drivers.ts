import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The JSON files in a folder of the captures, by their path without the extension. */
export function capturesIn(folder) {
  const root = path.join(process.env.CAPTURES_DIR, 'captures', folder);
  const files = existsSync(root) ? readdirSync(root, { recursive: true }).filter((file) => file.endsWith('.json')) : [];
  const read = (file) => JSON.parse(readFileSync(path.join(root, file), 'utf8'));
  return new Map(files.sort().map((file) => [file.slice(0, -'.json'.length).replaceAll(path.sep, '/'), read(file)]));
}

/** Opens a driver that is closed when the test ends. */
export function openFor(context, definition, credentials) {
  const driver = definition.open(credentials, async () => undefined);
  context.after(() => driver.close());
  return driver;
}

/** A device on one line: its kind, each capability with its value, and in brackets any further value. */
export function summary({ kind, traits, reachable, capabilities, values }) {
  const said = (name) =>
    (name in values ? `${name}=${values[name]}` : name) + (name === 'reading' ? (traits.unit ?? '') : '');
  const choices = (name) => (traits.options?.[name] ? `(${traits.options[name].join()})` : '');
  const further = Object.keys(values).filter((name) => !capabilities.includes(name));
  return [
    traits.deviceClass ? `${kind}/${traits.deviceClass}` : kind,
    ...(reachable ? [] : ['offline']),
    ...capabilities.map((name) => said(name) + choices(name)),
    ...further.map((name) => `[${said(name)}]`),
  ].join(' ');
}
