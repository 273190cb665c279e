export type Script = 'super' | 'sub';

const SIGNS: Record<Script, [plain: string, shifted: string]> = {
  super: [
    '0123456789+-−=()abcdefghijklmnoprstuvwxyz*†‡®™, ',
    '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ*†‡®™˒ ',
  ],
  sub: ['0123456789+-−=()n ', '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₙ '],
};

/** The text in Unicode's own raised or lowered characters. Undefined if any character has none. */
export function inScript(text: string, script: Script): string | undefined {
  const [plain, shifted] = SIGNS[script];
  const characters = Array.from(text, (character) => shifted[plain.indexOf(character)]);
  return characters.includes(undefined) ? undefined : characters.join('');
}
