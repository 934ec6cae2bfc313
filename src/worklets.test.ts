import { readdirSync, readFileSync } from 'node:fs';

const { transformSync } = jest.requireActual('@babel/core');

// A browser runs worklets as plain functions, so only a phone crashes on these faults.

const BABEL = {
  configFile: false,
  envName: 'production',
  parserOpts: { plugins: ['typescript', 'jsx'] },
  plugins: ['react-native-worklets/plugin'],
};
const namesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);
const FUNCTION = /(?:function |const (?=\w+ = (?:async )?\([^)]*\)[^=;]*=>))(\w+)/g;
const WORKLET = /function (\w+)\([^;]*?\{\s*'worklet'/g;

function capturedIn(text, filename) {
  const { code } = transformSync(text, { ...BABEL, filename });
  return namesIn(code, /\.__closure ?= ?\{([^}]*)\}/g).flatMap((list) => namesIn(list, /(?:^|,)\s*(\w+)/g));
}

/** What worklets capture that is a plain function, a worklet not yet defined, or a variable, which they only copy. */
function faultsIn(sources: Record<string, string>) {
  const exported = Object.values(sources).flatMap((text) => text.match(/^export [^;]*;/gm) ?? []);
  return Object.entries(sources).flatMap(([filename, text]) => {
    if (!/'worklet'|useAnimated[A-Z]|useDerivedValue|useFrameCallback|Gesture\./.test(text)) return [];
    // Babel makes worklets of a gesture's callbacks also where they run on the JavaScript thread.
    const onUi = text.includes('.runOnJS(true)') ? text.replaceAll('Gesture.', 'OnJs.') : text;
    const copied = capturedIn(text, filename);
    const captured = onUi === text ? copied : capturedIn(onUi, filename);

    const imported = namesIn(text, /^import \{([^}]*)\} from '[@.]\.?\//gm).flatMap((list) => list.match(/\w+/g));
    const declarations = exported.filter((line) => imported.includes(/^export \w+ (\w+)/.exec(line)?.[1]));
    const inScope = [text, ...declarations].join('\n');
    const worklets = namesIn(inScope, WORKLET);
    const plain = namesIn(inScope, FUNCTION).filter((name) => captured.includes(name) && !worklets.includes(name));
    const early = namesIn(text, WORKLET).filter(
      (name) => captured.includes(name) && text.search(`\\b${name}\\(`) < text.indexOf(`function ${name}(`),
    );
    const variables = namesIn(text, /\blet (\w+)/g).filter((name) => copied.includes(name));
    return [...plain, ...early, ...variables].map((name) => `${filename}: ${name}`);
  });
}

test('every worklet calls only worklets, each defined before it, and captures only constants', () => {
  const files = readdirSync('src', { recursive: true })
    .map((file) => `src/${file}`)
    .filter((file) => /(?<!\.test|\.web)\.tsx?$/.test(file));
  expect(faultsIn(Object.fromEntries(files.map((file) => [file, readFileSync(file, 'utf8')])))).toEqual([]);
});

test('the check finds what is planted for it', () => {
  const faults = faultsIn({
    'maths.ts': `export function half(x) { return x / 2; }\nexport function twice(x) { 'worklet'; return 2 * x; }`,
    'view.ts': `import { half, twice } from './maths';
      const third = (x) => x / 3;
      function place(x) { 'worklet'; return late(third(half(twice(x)))); }
      function late(x) { 'worklet'; return x; }
      let last = 0;
      Gesture.Pan().runOnJS(true).onEnd(() => third(last));`,
  });
  expect(faults).toEqual(['view.ts: third', 'view.ts: half', 'view.ts: late', 'view.ts: last']);
});
