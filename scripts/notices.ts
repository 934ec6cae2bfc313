import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './expo-cli';

const ROOT = path.join(__dirname, '..');
const NOTICES = path.join(ROOT, 'src/features/settings/notices.json');
const COPYRIGHT = /^\W*copyright\s*(\(c\)|©|\d).*$/gim;

type Notice = { name: string; licence: string; copyright: string; text: number | null };

/** The folders of the packages that have code in a release bundle. */
async function bundledPackages(): Promise<Set<string>> {
  const output = mkdtempSync(path.join(tmpdir(), 'domaplan-notices-'));
  await runExpo(['export', '--source-maps', '--no-bytecode', '--output-dir', output], { cwd: ROOT });
  const sources = readdirSync(output, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(path.join(output, file), 'utf8')).sources);
  rmSync(output, { recursive: true });
  // The Expo CLI exits with code 0 when it is terminated by a signal.
  if (sources.length === 0) throw new Error('expo export wrote no source maps.');
  return new Set(
    sources.flatMap((source) => /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? []),
  );
}

function licenceText(folder: string): string {
  return readdirSync(folder)
    .filter((file) => /^(licen[sc]e|notice)/i.test(file))
    .map((file) => readFileSync(path.join(folder, file), 'utf8'))
    .join('\n\n');
}

/** Paragraphs without their line breaks, so that they wrap on a phone and equal licences are kept once. */
function reflow(text: string): string {
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return paragraphs
    .filter((paragraph) => paragraph && !/^\W*(the )?mit licen[sc]e( \(mit\))?\W*$/i.test(paragraph))
    .join('\n\n');
}

async function main(): Promise<void> {
  const texts: string[] = [];
  const packages = new Map<string, Notice>();
  for (const relative of await bundledPackages()) {
    const folder = path.join(ROOT, relative);
    const { name, license = '' } = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));
    const whole = licenceText(folder);
    const terms = reflow(whole.replace(COPYRIGHT, ''));
    if (terms && !texts.includes(terms)) texts.push(terms);
    const copyright = [...new Set(whole.match(COPYRIGHT)?.map((line) => line.trim()))].join('\n');
    packages.set(name, { name, licence: license, copyright, text: terms ? texts.indexOf(terms) : null });
  }
  const sorted = [...packages.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
  // Some packages name their licence but ship no copy of it.
  for (const each of sorted)
    each.text ??= sorted.findLast(({ licence, text }) => licence === each.licence && text !== null)?.text ?? null;
  writeFileSync(NOTICES, `${JSON.stringify({ packages: sorted, texts }, null, 2)}\n`);
}

void main();
