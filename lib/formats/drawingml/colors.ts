import { attribute, child, children, type XmlElement } from '@/lib/formats/ooxml/xml';
import type { Color } from '@/lib/formats/vector/model';
import { clamp } from '@/lib/utils/clamp';
import { channelsOf, colorFrom } from '@/lib/utils/color';

import { GREY, plainHex } from './plain-color';
import type { Theme, ThemeSlot } from './theme';
import { degrees, fraction } from './units';

export interface ColorScope {
  theme: Theme;
  /** From names such as `bg1` to the theme's, such as `lt1`. */
  colorMap?: XmlElement | undefined;
}

/** Red, green and blue, or hue, saturation and lightness, each from 0 to 1. */
type Triple = [number, number, number];

const COLOR_ELEMENTS = ['srgbClr', 'schemeClr', 'sysClr', 'prstClr', 'scrgbClr', 'hslClr'];
const USUAL_MAP = new Map(Object.entries({ bg1: 'lt1', tx1: 'dk1', bg2: 'lt2', tx2: 'dk2' }));

const each = (triple: Triple, change: (value: number, index: number) => number) =>
  triple.map(change) as Triple;
const fromHex = (hex: string) => each(channelsOf(`#${hex}`), (channel) => channel / 255 || 0);
const toLinear = (value: number) => clamp(value, 0, 1) ** 2.2;
const fromLinear = (value: number) => clamp(value, 0, 1) ** (1 / 2.2);

function toHsl([red, green, blue]: Triple): Triple {
  const [max, min] = [Math.max(red, green, blue), Math.min(red, green, blue)];
  const [range, lightness] = [max - min, (max + min) / 2];
  if (range === 0) return [0, 0, lightness];
  const sixths =
    max === red
      ? (green - blue) / range
      : max === green
        ? (blue - red) / range + 2
        : (red - green) / range + 4;
  return [((sixths + 6) % 6) / 6, range / (1 - Math.abs(2 * lightness - 1)), lightness];
}

function fromHsl([hue, saturation, lightness]: Triple): Triple {
  const level = clamp(lightness, 0, 1);
  const reach = clamp(saturation, 0, 1) * Math.min(level, 1 - level);
  return each([0, 8, 4], (phase) => {
    const twelfths = (((phase + hue * 12) % 12) + 12) % 12;
    return level - reach * clamp(Math.min(twelfths - 3, 9 - twelfths), -1, 1);
  });
}

function modify(rgb: Triple, modifier: XmlElement): Triple {
  const amount = fraction(modifier, 'val') ?? 0;
  const inHsl = (channel: number, change: (value: number) => number) =>
    fromHsl(each(toHsl(rgb), (value, index) => (index === channel ? change(value) : value)));
  switch (modifier.tagName) {
    case 'lumMod':
      return inHsl(2, (value) => value * amount);
    case 'lumOff':
      return inHsl(2, (value) => value + amount);
    case 'satMod':
      return inHsl(1, (value) => value * amount);
    case 'satOff':
      return inHsl(1, (value) => value + amount);
    case 'hueMod':
      return inHsl(0, (value) => value * amount);
    case 'hueOff':
      return inHsl(0, (value) => value + (degrees(modifier, 'val') ?? 0) / 360);
    case 'shade':
      return each(rgb, (value) => fromLinear(toLinear(value) * amount));
    case 'tint':
      return each(rgb, (value) => fromLinear(1 - (1 - toLinear(value)) * amount));
    default:
      return rgb;
  }
}

function themeHex(name: string, { theme, colorMap }: ColorScope): string {
  const slot = attribute(colorMap, name) ?? USUAL_MAP.get(name) ?? name;
  return Object.hasOwn(theme.colors, slot) ? theme.colors[slot as ThemeSlot].slice(1) : GREY;
}

const toColor = (rgb: Triple, alpha: number): Color =>
  colorFrom((alpha < 1 ? [...rgb, alpha] : rgb).map((value) => clamp(value || 0, 0, 1) * 255));

const alphaOf = (color: Color) => (color.length > 7 ? parseInt(color.slice(7, 9), 16) / 255 : 1);

/** Scales the lightness, then adds to it, as `lumMod` and `lumOff` do. */
export function withLightness(color: Color, factor: number, offset = 0): Color {
  const [hue, saturation, lightness] = toHsl(fromHex(color.slice(1)));
  return toColor(fromHsl([hue, saturation, lightness * factor + offset]), alphaOf(color));
}

export const themeColor = (name: string, scope: ColorScope) => toColor(fromHex(themeHex(name, scope)), 1);

export function mix(first: Color, second: Color): Color {
  const other = fromHex(second.slice(1));
  const rgb = each(fromHex(first.slice(1)), (value, index) => (value + other[index]!) / 2);
  return toColor(rgb, (alphaOf(first) + alphaOf(second)) / 2);
}

/** `styleColor` is what a theme's styles call `phClr`: the colour that the shape fills in. */
export function colorOf(color: XmlElement, scope: ColorScope, styleColor?: Color): Color {
  const name = attribute(color, 'val') ?? '';
  const part = (channel: string) => fraction(color, channel) ?? 0;
  const given = name === 'phClr' ? styleColor : undefined;
  let rgb: Triple;
  if (color.tagName === 'scrgbClr') rgb = each([part('r'), part('g'), part('b')], fromLinear);
  else if (color.tagName === 'hslClr')
    rgb = fromHsl([(degrees(color, 'hue') ?? 0) / 360, part('sat'), part('lum')]);
  else
    rgb = fromHex(
      given?.slice(1) ?? (color.tagName === 'schemeClr' ? themeHex(name, scope) : plainHex(color)),
    );
  const alpha = fraction(child(color, 'alpha'), 'val') ?? (given ? alphaOf(given) : 1);
  return toColor(children(color).reduce(modify, rgb), alpha);
}

/** The colour that is a child of `parent`, if it has one. */
export function colorIn(
  parent: XmlElement | undefined,
  scope: ColorScope,
  styleColor?: Color,
): Color | undefined {
  const color = children(parent).find(({ tagName }) => COLOR_ELEMENTS.includes(tagName));
  return color && colorOf(color, scope, styleColor);
}
