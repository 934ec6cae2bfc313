import { PALETTES } from '../src/lib/theme/palette';

const kebab = (name: string): string => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** The palette as Uniwind's variables, so that classes and Skia read the same colours. */
export function themeCss(): string {
  const variants = Object.entries(PALETTES).map(([scheme, palette]) => {
    const variables = Object.entries(palette).map(([role, color]) => `      --color-${kebab(role)}: ${color};`);
    return [`    @variant ${scheme} {`, ...variables, '    }'].join('\n');
  });
  const notice = '/* Written by `npm run theme` from src/lib/theme/palette.ts. */';
  return [notice, '@layer theme {', '  :root {', ...variants, '  }', '}', ''].join('\n');
}

if (require.main === module) process.stdout.write(themeCss());
