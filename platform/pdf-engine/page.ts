import type { LoadPage } from '@/lib/pdf/engine/connection';

import { enginePageAddress } from './page-address';
import { usePageRequest, type PageRequest } from './page-request';

let loads = 0;

/** A WebView exists only inside the view tree, so this asks PdfEngineHost for one. */
export const loadEnginePage: LoadPage = (events) => {
  const view: PageRequest['view'] = { current: null };
  const id = (loads += 1);
  let isRemoved = false;
  enginePageAddress().then((uri) => {
    if (!isRemoved) usePageRequest.setState({ request: { id, uri, view, events } });
  }, events.onLost);

  return {
    post: (text) => view.current?.postMessage(text),
    remove() {
      isRemoved = true;
      usePageRequest.setState({ request: null });
    },
  };
};
