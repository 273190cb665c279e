import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EDITOR_MODES } from '@/components/editor/modes';
import { PageIndicator } from '@/components/pdf/page-indicator';
import { PasswordPrompt } from '@/components/pdf/password-prompt';
import { passwordInUse, rememberPassword } from '@/components/pdf/passwords';
import { goBack } from '@/components/ui/screen';
import { Toolbar, ToolbarItem } from '@/components/ui/toolbar';
import { palette, space } from '@/constants/theme';
import { useRouteParam } from '@/hooks/use-route-param';
import { dynamicForm } from '@/lib/pdf/dynamic-form-error';
import { PasswordError } from '@/lib/pdf/password-error';
import { PdfReader } from '@/platform/pdf-reader/reader';
import { NativeReaderError, type PagePosition, type PdfReaderHandle } from '@/platform/pdf-reader/types';
import { share } from '@/services/open-file';
import { recordOpened, recordPageCount } from '@/stores/library';

import { useFind } from '../find/use-find';
import { Opening } from '../opening';
import { useReadingPosition } from '../reading-position';
import type { ViewerProps } from '../viewer-props';
import { Attachments } from './attachments';
import { EngineReader } from './engine-reader';
import { usePdfContent } from './use-pdf-content';
import { useReadablePath } from './use-readable-path';

/** One try at opening the file. The first has a password only if the editor has just saved the file. */
interface Attempt {
  number: number;
  password?: string;
  settle?: (isRight: boolean) => void;
}

/** The editor comes back with the page that it was on. */
export default function PdfViewer(props: ViewerProps) {
  const editedPage = Number(useRouteParam('page')) || undefined;
  return <PdfFromPage key={editedPage} editedPage={editedPage} {...props} />;
}

function PdfFromPage({
  path,
  name,
  sizeBytes,
  editedPage,
  onFailure,
}: ViewerProps & { editedPage?: number }) {
  const position = useReadingPosition('page');
  const start: PagePosition = editedPage ? { page: editedPage } : (position.start ?? { page: 1 });
  const readablePath = useReadablePath(path, onFailure);
  const reader = useRef<PdfReaderHandle>(null);
  const [attempt, setAttempt] = useState<Attempt>({ number: 0, password: passwordInUse(path) });
  const [isRejected, setIsRejected] = useState(false);
  const [isLocked, setIsLocked] = useState(false);
  const [pageCount, setPageCount] = useState(0);
  const [lastPage, setLastPage] = useState(start.page);
  const page = Math.min(lastPage, pageCount || lastPage);

  const { password } = attempt;
  const isShown = pageCount > 0;

  const { open, text, attachments, isDynamicForm } = usePdfContent({ path, sizeBytes, password, isShown });
  useEffect(() => void (isDynamicForm && onFailure(dynamicForm())), [isDynamicForm, onFailure]);
  useFind(
    text,
    (pages, work) => pages.passages(work),
    ({ place }) => place.kind === 'page' && place.page !== page && reader.current?.goToPage(place.page),
  );

  function opened(count: number) {
    rememberPassword(path, password);
    attempt.settle?.(true);
    setIsLocked(false);
    setPageCount(count);
    void recordOpened(path);
    void recordPageCount(path, count);
  }

  function moved(to: PagePosition) {
    setLastPage(to.page);
    position.report({ kind: 'page', ...to });
  }

  function failed(error: unknown) {
    if (error instanceof NativeReaderError) return setIsRejected(true);
    if (!(error instanceof PasswordError)) return onFailure(error);
    attempt.settle?.(false);
    setIsLocked(true);
  }

  const tryPassword = (entered: string) =>
    new Promise<boolean>((settle) => setAttempt({ number: attempt.number + 1, password: entered, settle }));

  const Reader = isRejected ? EngineReader : PdfReader;
  return (
    <>
      {open && !!attachments?.length && <Attachments attachments={attachments} open={open} />}
      <View style={styles.pages}>
        {readablePath && (
          <Reader
            key={attempt.number}
            ref={reader}
            path={readablePath}
            password={password}
            start={start}
            onOpen={opened}
            onPosition={moved}
            onFailure={failed}
          />
        )}
        {!isShown && !isLocked && (
          <View style={styles.opening}>
            <Opening />
          </View>
        )}
        {isShown && (
          <View style={styles.indicator}>
            <PageIndicator page={page} pageCount={pageCount} onGoTo={(to) => reader.current?.goToPage(to)} />
          </View>
        )}
      </View>
      <Toolbar role="toolbar">
        <ToolbarItem icon="share" label="Share" onPress={() => share(path)} />
        {EDITOR_MODES.map(({ mode, icon, label }) => (
          <ToolbarItem
            key={mode}
            icon={icon}
            label={label}
            onPress={() => router.navigate({ pathname: '/editor', params: { path, mode, page } })}
          />
        ))}
        <ToolbarItem
          icon="image"
          label="To image"
          onPress={() => router.navigate({ pathname: '/tools/[kind]', params: { kind: 'pdf2img', path } })}
        />
      </Toolbar>
      {isLocked && <PasswordPrompt name={name} onTry={tryPassword} onFailure={onFailure} onCancel={goBack} />}
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: palette.hairline },
  indicator: { position: 'absolute', right: space.sm, bottom: space.sm },
  opening: { ...StyleSheet.absoluteFillObject, backgroundColor: palette.ground },
});
