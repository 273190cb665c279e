import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { goBack } from '@/components/ui/screen';
import { CANNOT_OPEN, CannotOpenError, isKind, messageOf } from '@/lib/utils/errors';
import { share } from '@/services/open-file';

export function CannotOpen({ path, failure }: { path: string; failure: unknown }) {
  if (isKind(failure, 'missing')) {
    return (
      <EmptyState icon="search-off" title="File not found" message={messageOf(failure)}>
        <Button label="Back to the list" onPress={goBack} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="error-outline"
      title={CANNOT_OPEN}
      message={failure instanceof CannotOpenError ? failure.reason : messageOf(failure)}
    >
      <Button icon="share" label="Share" description="Share with another app" onPress={() => share(path)} />
    </EmptyState>
  );
}
