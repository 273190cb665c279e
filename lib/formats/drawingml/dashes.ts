/** The dashes and gaps of a `prstDash` name, such as "lgDashDot", in line widths. */
export function dashesOf(name = 'solid'): number[] {
  const dash = name.startsWith('lg') ? 8 : 4;
  const gap = name.startsWith('sys') ? 1 : 3;
  return (name.match(/dash|dot/gi) ?? []).flatMap((mark) => [mark.length === 3 ? 1 : dash, gap]);
}
