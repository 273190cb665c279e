import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { MAX_ZOOM, MIN_ZOOM } from '@/constants/pdf-view-limits';
import { palette, space } from '@/constants/theme';
import { toFileUri } from '@/lib/files/paths';
import { passwordCandidates } from '@/lib/pdf/password-encodings';
import { PasswordError } from '@/lib/pdf/password-error';
import { rawMessage } from '@/lib/utils/errors';

import { NativeReaderError, type PdfReaderProps } from './types';

const FIT_WIDTH = 0;

/** The native view takes what is before a ':' for a URI scheme. Such a file is read from a copy. */
export const canReadInPlace = (path: string) => !path.includes(':');

/** With patches/react-native-pdf, the native view loads its document once, so no prop may change. */
export function PdfReader({ ref, path, password, start, onOpen, onPosition, onFailure }: PdfReaderProps) {
  const view = useRef<PdfRef>(null);
  useImperativeHandle(ref, () => ({ goToPage: (page) => view.current?.setPage(page) }));
  // PDFium tries a password in UTF-8 and Latin-1 only, so each other encoding gets a view of its own.
  const [attempt, setAttempt] = useState(0);
  const candidates = password ? passwordCandidates(password) : [];

  function failed(error: unknown) {
    // The message is all that tells a wrong password from the other failures.
    if (!rawMessage(error).startsWith('Password required'))
      onFailure(new NativeReaderError(rawMessage(error)));
    else if (attempt + 1 < candidates.length) setAttempt(attempt + 1);
    else onFailure(new PasswordError(password ? 'wrong' : 'needed'));
  }

  return (
    <Pdf
      key={attempt}
      ref={view}
      source={{ uri: toFileUri(path) }}
      password={candidates[attempt]}
      page={start.page}
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      fitPolicy={FIT_WIDTH}
      spacing={space.sm}
      style={styles.reader}
      renderActivityIndicator={() => <></>}
      onLoadComplete={(pageCount) => onOpen(pageCount)}
      onPageChanged={(page) => onPosition({ page })}
      onError={failed}
    />
  );
}

const styles = StyleSheet.create({ reader: { flex: 1, backgroundColor: palette.hairline } });
