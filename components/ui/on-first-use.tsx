import { useEffect, useState, type ComponentType } from 'react';

/**
 * A component whose code loads when it is first shown. With React's `lazy`, Suspense would keep the
 * placeholder up for 300 ms, however soon the code is there.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  Placeholder: ComponentType<NoInfer<Props>>,
): ComponentType<Props> {
  const kept: { Loaded?: ComponentType<Props> } = {};
  const loadAndKeep = async () => ({ Loaded: (kept.Loaded = (await load()).default) });

  return function OnFirstUse(props: Props) {
    const [{ Loaded, failure }, setState] = useState<typeof kept & { failure?: unknown }>({ ...kept });
    useEffect(() => {
      if (!Loaded) loadAndKeep().then(setState, (error: unknown) => setState({ failure: error }));
    }, [Loaded]);
    if (failure) throw failure;
    return Loaded ? <Loaded {...props} /> : <Placeholder {...props} />;
  };
}
