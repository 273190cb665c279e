import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { Block } from '@/lib/formats/word/model';
import { type ScreenContent, withoutBlankRuns } from '@/lib/formats/word/screen-items';
import { withTabColumns } from '@/lib/formats/word/tab-columns';

import { FigureView } from './figure-view';
import { type Frame, LINE_COLOR } from './frame';
import { ParagraphView } from './paragraph-view';
import { TableView } from './table-view';

/** In a narrower cell, tabs stay gaps. */
const NARROWEST_TAB_COLUMNS_PT = 180;

function Blocks({ blocks, frame }: { blocks: Block[]; frame: Frame }) {
  const shown = frame.width / frame.scale < NARROWEST_TAB_COLUMNS_PT ? blocks : withTabColumns(blocks);
  return shown.map((content, index) => <ItemView key={index} content={content} frame={frame} />);
}

export function ItemView({ content, frame }: { content: ScreenContent | Block; frame: Frame }) {
  switch (content.kind) {
    case 'paragraph':
      return <ParagraphView paragraph={content} frame={frame} />;
    case 'figure':
      return <FigureView figure={content} frame={frame} />;
    case 'table':
      return <TableView table={content} frame={frame} Content={Blocks} />;
    case 'rows':
    case 'tab-lines':
      return (
        <TableView table={content.table} from={content.from} to={content.to} frame={frame} Content={Blocks} />
      );
    case 'box':
      return (
        <View style={styles.box}>
          <Blocks
            blocks={withoutBlankRuns(content.blocks)}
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
