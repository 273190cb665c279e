/** Runs in the page. It catches react-native-web's modules as Metro defines them, so the app needs no hook. */
function scaleText(scale) {
  const flatten = (style) => Object.assign({}, ...[style].flat(Infinity));

  // Custom properties pass down to nested text, as these props do on Android.
  function scaledStyle({ style, allowFontScaling, maxFontSizeMultiplier }) {
    const given = flatten(style);
    const factor = `var(--text-scale, ${scale})`;
    const changes = {
      fontSize: `calc(var(--text-size, 14px) * min(${factor}, var(--text-limit, ${scale})))`,
    };
    if (typeof given.fontSize === 'number') changes['--text-size'] = `${given.fontSize}px`;
    if (maxFontSizeMultiplier >= 1) changes['--text-limit'] = String(maxFontSizeMultiplier);
    if (allowFontScaling === false) changes['--text-scale'] = '1';
    // Android does not hold these two to maxFontSizeMultiplier (TextAttributeProps.kt).
    for (const name of ['lineHeight', 'letterSpacing'])
      if (typeof given[name] === 'number') changes[name] = `calc(${given[name]}px * ${factor})`;
    return [style, changes];
  }

  const patched = new WeakSet();
  function patch(part) {
    if (!part || patched.has(part)) return;
    if (part.render && ['Text', 'TextInput'].includes(part.displayName)) {
      const { render } = part;
      part.render = (props, ref) => render({ ...props, style: scaledStyle(props) }, ref);
      patched.add(part);
    } else if (typeof part === 'function' && part.get && part.set && part.addEventListener) {
      const { get, addEventListener } = part;
      part.get = (name) => Object.assign(get(name), { fontScale: scale });
      part.addEventListener = (type, listener) =>
        addEventListener.call(part, type, () =>
          listener({ window: part.get('window'), screen: part.get('screen') }),
        );
      patched.add(part);
    }
  }

  let define;
  const defineAndPatch = (factory, ...rest) => {
    const run = (...parts) => {
      factory(...parts);
      const { exports } = parts[4];
      if (exports?.__esModule) patch(exports.default);
    };
    define(run, ...rest);
  };
  // An export's runtime sets `__d` only if it finds none.
  Object.defineProperty(window, '__d', {
    get: () => define && defineAndPatch,
    set: (value) => (define = value),
  });
}

/** Shows text as Android does at its largest font size. Call it before the app opens. */
export const enlargeText = (page, scale = 2) => page.addInitScript(scaleText, scale);
