import type { Point } from '@domaplan/records';
import { Skia, type SkRuntimeEffect, type SkShader } from '@shopify/react-native-skia';

/** `q` is the point in the pattern's own axes, and `px` one screen point in the same unit. */
const program = (body: string): string => `
uniform float4 base;
uniform float4 mark;
uniform float4 shade;
uniform float2 origin;
uniform float2 along;
uniform float px;

float random(float2 cell) { return fract(sin(dot(cell, float2(12.9898, 78.233))) * 437.585); }
float inside(float depth) { return saturate(depth / (0.6 * px) + 0.5); }
float offGrid(float v, float pitch) { return abs(fract(v / pitch + 0.5) - 0.5) * pitch; }
float joint(float v, float pitch) { return inside(0.4 * px - offGrid(v, pitch)); }
// Detail that is too fine for this zoom fades out, so that it does not shimmer.
float legible(float pitch) { return smoothstep(1.5, 4.5, pitch / px); }
float4 tinted(float4 color, float cover) { return float4(color.rgb, 1.0) * color.a * cover; }

half4 main(float2 point) {
  float2 p = point - origin;
  float2 q = float2(dot(p, along), dot(p, float2(-along.y, along.x)));
  ${body}
}`;

const PATTERNS = {
  lawn: `
    return mix(base, mark, inside(0.65 - offGrid(q.x * 0.9 + q.y * 0.44, 2.6)) * legible(1.3));`,
  terrace: `
    float row = floor(q.y / 0.4);
    float run = q.x + random(float2(row, 1.0)) * 3.6;
    float grain = random(float2(floor(run / 3.6), row)) * 0.26;
    return mix(base, mark, max(grain, 0.8 * max(joint(q.y, 0.4), joint(run, 3.6))) * legible(0.4));`,
  pool: `
    float2 w = q * 2.1;
    w += 0.75 * sin(w.yx * 1.3 + float2(0.0, 1.7)) + 0.3 * sin(w.yx * 0.47 + w * 0.6);
    float ripple = 1.0 - smoothstep(0.0, 0.5, abs(sin(w.x) + sin(w.y * 1.5)));
    return mix(base, mark, ripple * 0.42 * legible(0.5));`,
  bed: `
    float2 cell = floor(q / 0.8);
    float2 stem = q - (cell + 0.5) * 0.8;
    float seed = random(cell);
    float leaves = 0.19 + 0.07 * seed + 0.05 * abs(sin(2.5 * atan(stem.y, stem.x) + seed * 6.0));
    return mix(base, mark, mix(0.35, inside(leaves - length(stem)) * (0.75 + 0.25 * seed), legible(0.8)));`,
  drive: `
    float course = floor(q.x / 0.5);
    float run = q.y + course * 0.45;
    float stone = random(float2(floor(run / 0.9), course)) * 0.25;
    return mix(base, mark, max(stone, 0.75 * max(joint(q.x, 0.5), joint(run, 0.9))) * legible(0.4));`,
  other: `
    float2 cell = floor(q / 0.4);
    float2 pebble = (cell + 0.25 + 0.5 * float2(random(cell), random(cell + 7.0))) * 0.4;
    return mix(base, mark, inside(0.055 - distance(q, pebble)) * legible(0.4));`,
  // In radii. Three tiers of leaves lean towards the light, over a soft shadow that falls away from it.
  tree: `
    float2 c = p * length(along);
    float seed = random(origin) * 6.28;
    float4 color = float4(0.0, 0.02, 0.0, 0.2) * (1.0 - smoothstep(0.72, 1.08, distance(c, float2(0.1, 0.15))));
    for (int tier = 0; tier < 4; tier++) {
      float t = float(tier);
      float2 v = c + t * float2(0.05, 0.06);
      float angle = atan(v.y, v.x) + seed * (t + 1.0);
      float lobes = abs(sin(angle * (5.5 - t) + 0.6 * sin(angle * 2.0)));
      float reach = (1.0 - 0.115 * t - 0.038 * t * t) * (0.87 + 0.115 * lobes + 0.015 * sin(angle * 3.0));
      float4 leaf = tier == 0 ? shade : mix(base, mark, (t - 1.0) * 0.5);
      color = mix(color, leaf, inside(reach - length(v)));
    }
    return color;`,
  // In radii: a wet disc under three rings of drops.
  spray: `
    float r = length(q);
    float ring = clamp(floor(r / 0.19 + 0.5), 3.0, 5.0);
    float pitch = 6.2832 / (ring * 5.0);
    float2 drop = float2(offGrid(atan(q.y, q.x), pitch) * r, (r - ring * 0.19) * 0.75);
    return tinted(base, max(0.2 * inside(0.86 - r), 0.9 * inside(0.95 * px - length(drop))));`,
  // In grid steps.
  grid: `
    return tinted(base, inside(0.9 * px - length(float2(offGrid(q.x, 1.0), offGrid(q.y, 1.0)))));`,
};

export type Texture = {
  pattern: keyof typeof PATTERNS;
  colors: [base: string, mark?: string, shade?: string];
  origin: Point;
  /** The direction of the pattern's first axis, in radians. */
  angle?: number;
  /** The metres in one unit of the pattern. */
  unit?: number;
};

const FADE = `
uniform half4 color;
uniform float steepness;

half4 main(float2 point) {
  half share = saturate((1.0 - length(point)) * steepness);
  return color.rgb1 * (color.a * share * share * (2.0 - share));
}`;

const compiled = new Map<string, SkRuntimeEffect>();

function effectOf(name: Texture['pattern'] | 'fade'): SkRuntimeEffect {
  const effect = compiled.get(name) ?? Skia.RuntimeEffect.Make(name === 'fade' ? FADE : program(PATTERNS[name]));
  if (!effect) throw new Error(`The ${name} shader does not compile.`);
  compiled.set(name, effect);
  return effect;
}

/** The colour at the origin, fading from a distance of `solid` to nothing at 1. */
export function fadeOut(color: string, solid: number): SkShader {
  return effectOf('fade').makeShader([...Skia.Color(color), 1 / (1 - solid)]);
}

/** A texture is worked out for each pixel, so it costs the same on any area and is sharp at any zoom. */
export function textureShader({ pattern, colors, origin, angle = 0, unit = 1 }: Texture, scale: number): SkShader {
  const [base, mark = base, shade = base] = colors;
  return effectOf(pattern).makeShader([
    ...[base, mark, shade].flatMap((color) => [...Skia.Color(color)]),
    ...[origin.x, origin.y, Math.cos(angle) / unit, Math.sin(angle) / unit, 1 / (scale * unit)],
  ]);
}
