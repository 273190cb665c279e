import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import { MAX_ZOOM, MIN_ZOOM } from '@/constants/pdf-view-limits';
import { palette, space } from '@/constants/theme';
import { toFileUri } from '@/lib/files/paths';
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

  return (
    <Pdf
      ref={view}
      source={{ uri: toFileUri(path) }}
      password={password}
      page={start.page}
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      fitPolicy={FIT_WIDTH}
      spacing={space.sm}
      style={styles.reader}
      renderActivityIndicator={() => <></>}
      onLoadComplete={(pageCount) => onOpen(pageCount)}
      onPageChanged={(page) => onPosition({ page })}
      onError={(error) =>
        // The message is all that tells this failure from the others.
        onFailure(
          rawMessage(error).startsWith('Password required')
            ? new PasswordError(password ? 'wrong' : 'needed')
            : new NativeReaderError(rawMessage(error)),
        )
      }
    />
  );
}

const styles = StyleSheet.create({ reader: { flex: 1, backgroundColor: palette.hairline } });
