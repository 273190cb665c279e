import { lazy, Suspense } from 'react';

const ImageFolder = lazy(() => import('@/components/tools/image-folder'));

export default function ExportedImagesRoute() {
  return (
    <Suspense>
      <ImageFolder />
    </Suspense>
  );
}
