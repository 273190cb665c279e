import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { Block } from '@/lib/formats/word/model';
import { type ScreenItem, withoutBlankRuns } from '@/lib/formats/word/screen-items';

import { FigureView } from './figure-view';
import { type Frame, LINE_COLOR } from './frame';
import { ParagraphView } from './paragraph-view';
import { TableView } from './table-view';

function Blocks({ blocks, frame }: { blocks: Block[]; frame: Frame }) {
  return blocks.map((block, index) => <ItemView key={index} item={block} frame={frame} />);
}

export function ItemView({ item, frame }: { item: ScreenItem | Block; frame: Frame }) {
  switch (item.kind) {
    case 'paragraph':
      return <ParagraphView paragraph={item} frame={frame} />;
    case 'figure':
      return <FigureView figure={item} frame={frame} />;
    case 'table':
      return <TableView table={item} frame={frame} Content={Blocks} />;
    case 'rows':
      return <TableView table={item.table} from={item.from} to={item.to} frame={frame} Content={Blocks} />;
    case 'box':
      return (
        <View style={styles.box}>
          <Blocks
            blocks={withoutBlankRuns(item.blocks)}
            frame={{ ...frame, width: Math.max(frame.width - 2 * (space.sm + 1), 1) }}
          />
        </View>
      );
    case 'divider':
      return <View style={styles.divider} />;
    case 'page-break':
      return <View style={styles.pageBreak} />;
  }
}

const styles = StyleSheet.create({
  box: { marginVertical: space.xs, padding: space.sm, borderWidth: 1, borderColor: LINE_COLOR },
  divider: { marginVertical: space.sm, height: StyleSheet.hairlineWidth, backgroundColor: LINE_COLOR },
  pageBreak: { height: space.lg },
});
