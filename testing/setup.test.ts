test('tests run without what Hermes lacks', () => {
  expect([typeof WebAssembly, typeof crypto.subtle, typeof [].toSorted, typeof Intl.Segmenter]).toEqual(
    Array(4).fill('undefined'),
  );
  expect(new AbortController().signal.throwIfAborted).toBeUndefined();
  expect(() => new TextDecoder('utf-16le')).toThrow(RangeError);
  expect(new TextDecoder().decode(Uint8Array.of(0xc3, 0xa9))).toBe('é');
});
