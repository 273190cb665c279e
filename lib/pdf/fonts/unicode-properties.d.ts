// The package has no types.
declare module 'unicode-properties' {
  export function getCategory(codePoint: number): string;
  export function getScript(codePoint: number): string;
  export function isMark(codePoint: number): boolean;
}
