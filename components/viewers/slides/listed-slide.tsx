import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';

import { palette } from '@/constants/theme';
import type { Block, ListedSlide } from '@/lib/formats/slides/model';

import { Placeholder, usePicture } from './figures';

const TITLE_SIZE = 1.4;
/** In lines of text, which keeps a logo from filling the page. */
const MAX_PICTURE_HEIGHT = 12;

interface BlockProps<Kind = Block['kind']> {
  block: Block & { kind: Kind };
  fontSize: number;
}

function ListedPicture({ block: { load, aspectRatio }, fontSize }: BlockProps<'picture'>) {
  const uri = usePicture(load);
  if (uri === null) {
    return (
      <View style={{ height: 3 * fontSize }}>
        <Placeholder fontSize={fontSize} />
      </View>
    );
  }
  const size = { aspectRatio, maxWidth: MAX_PICTURE_HEIGHT * fontSize * aspectRatio };
  return (
    <Image
      source={uri ? { uri } : null}
      accessible
      accessibilityLabel="Picture"
      contentFit="contain"
      cachePolicy="none"
      style={[styles.picture, size]}
    />
  );
}

function BlockView({ block, fontSize }: BlockProps) {
  const text = [styles.text, { fontSize }];
  switch (block.kind) {
    case 'title':
      return (
        <Text role="heading" style={[styles.text, styles.title, { fontSize: fontSize * TITLE_SIZE }]}>
          {block.text}
        </Text>
      );
    case 'paragraph':
      return (
        <View style={[styles.row, { paddingLeft: block.level * fontSize }]}>
          {block.marker !== '' && <Text style={text}>{`${block.marker} `}</Text>}
          <Text style={[text, styles.filling]}>{block.text}</Text>
        </View>
      );
    case 'table':
      return (
        <View>
          {block.rows.map((cells, row) => (
            <View key={row} style={styles.row}>
              {cells.map((cell, column) => (
                <Text
                  key={column}
                  style={[
                    styles.text,
                    styles.filling,
                    styles.cell,
                    { fontSize: fontSize * 0.8, padding: fontSize / 5 },
                  ]}
                >
                  {cell}
                </Text>
              ))}
            </View>
          ))}
        </View>
      );
    case 'picture':
      return <ListedPicture block={block} fontSize={fontSize} />;
  }
}

/** A slide without its layout: its content, one piece under another. */
export function ListedSlideView({ slide: { blocks }, fontSize }: { slide: ListedSlide; fontSize: number }) {
  return (
    <View style={{ padding: fontSize, gap: fontSize / 2 }}>
      {blocks.length === 0 && (
        <Text style={[styles.empty, { fontSize }]}>This slide has no text or pictures.</Text>
      )}
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} fontSize={fontSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { color: palette.text },
  title: { fontWeight: 'bold' },
  empty: { color: palette.textSoft, textAlign: 'center' },
  row: { flexDirection: 'row' },
  filling: { flex: 1 },
  cell: { borderWidth: StyleSheet.hairlineWidth, borderColor: palette.textSoft },
  picture: { width: '100%' },
});
