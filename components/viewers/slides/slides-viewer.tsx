import { EmptyState } from '@/components/ui/empty-state';
import { useDocumentModel } from '@/components/viewers/use-document-model';
import { readSlides } from '@/lib/formats/slides/read-slides';

import { Opening } from '../opening';
import type { ViewerProps } from '../viewer-props';
import { DeckView } from './deck-view';

export default function SlidesViewer({ path, format, onFailure }: ViewerProps) {
  const { model: deck, progress } = useDocumentModel(path, (bytes) => readSlides(bytes, format), onFailure);
  if (!deck) return <Opening fraction={progress} />;
  if (deck.slideCount === 0) {
    return <EmptyState icon="slideshow" title="No slides" message="This presentation is empty." />;
  }
  return <DeckView deck={deck} />;
}
