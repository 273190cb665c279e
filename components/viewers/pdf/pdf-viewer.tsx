import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EDITOR_MODES } from '@/components/editor/modes';
import { PageIndicator } from '@/components/pdf/page-indicator';
import { PasswordPrompt } from '@/components/pdf/password-prompt';
import { sharePassword } from '@/components/pdf/passwords';
import { Toolbar, ToolbarItem } from '@/components/pdf/toolbar';
import { goBack } from '@/components/ui/screen';
import { palette, space } from '@/constants/theme';
import { useRouteParam } from '@/hooks/use-route-param';
import { PasswordError } from '@/lib/pdf/password-error';
import { PdfReader } from '@/platform/pdf-reader/reader';
import type { PdfReaderHandle } from '@/platform/pdf-reader/types';
import { share } from '@/services/open-file';
import { recordOpened, recordPageCount } from '@/stores/library';

import { Opening } from '../opening';
import type { ViewerProps } from '../viewer-props';
import { useReadablePath } from './use-readable-path';

/** One try at opening the file. The first has no password. */
interface Attempt {
  number: number;
  password?: string;
  settle?: (isRight: boolean) => void;
}

/** The editor comes back with the page that it was on. */
export default function PdfViewer(props: ViewerProps) {
  const firstPage = Number(useRouteParam('page')) || 1;
  return <PdfFromPage key={firstPage} firstPage={firstPage} {...props} />;
}

function PdfFromPage({ path, name, firstPage, onFailure }: ViewerProps & { firstPage: number }) {
  const readablePath = useReadablePath(path, onFailure);
  const reader = useRef<PdfReaderHandle>(null);
  const [attempt, setAttempt] = useState<Attempt>({ number: 0 });
  const [isLocked, setIsLocked] = useState(false);
  const [pageCount, setPageCount] = useState(0);
  const [page, setPage] = useState(firstPage);

  const { password } = attempt;
  useEffect(
    () => (pageCount > 0 && password ? sharePassword(path, password) : undefined),
    [path, password, pageCount],
  );

  function opened(count: number) {
    attempt.settle?.(true);
    setIsLocked(false);
    setPageCount(count);
    void recordOpened(path);
    void recordPageCount(path, count);
  }

  function failed(error: unknown) {
    if (!(error instanceof PasswordError)) return onFailure(error);
    attempt.settle?.(false);
    setIsLocked(true);
  }

  const tryPassword = (typed: string) =>
    new Promise<boolean>((settle) => setAttempt({ number: attempt.number + 1, password: typed, settle }));

  return (
    <>
      <View style={styles.pages}>
        {readablePath && (
          <PdfReader
            key={attempt.number}
            ref={reader}
            path={readablePath}
            password={password}
            firstPage={firstPage}
            onOpen={opened}
            onPage={setPage}
            onFailure={failed}
          />
        )}
        {pageCount === 0 && !isLocked && (
          <View style={styles.opening}>
            <Opening />
          </View>
        )}
        {pageCount > 0 && (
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
