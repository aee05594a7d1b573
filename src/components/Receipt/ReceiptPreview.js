import {splitIntoChunks} from '@tillwell/core';
import {Barcode} from 'common/Barcode';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {VirtualList} from 'common/VirtualList';
import {useMemo} from 'react';
import {View} from 'react-native';
import {createStyles, useLayout} from 'theme';

/** Blocks per list item. The list measures each item, and first assumes that it is about this high. */
const GROUP_SIZE = 10;
const PAPER_WIDTH = 380;
const PAPER_PADDING = {paddingHorizontal: 24, paddingVertical: 28};

function getTextProps({isBold, isLarge}) {
  return {
    variant: isLarge ? 'heading' : 'body',
    weight: isBold ? 'SemiBold' : 'Regular',
  };
}

function TextBlock({block}) {
  return (
    <Text {...getTextProps(block)} align={block.align}>
      {block.text || ' '}
    </Text>
  );
}

function RowBlock({block}) {
  const styles = useStyles();
  return (
    <Row gap={12} align="flex-start">
      <Text {...getTextProps(block)} style={styles.left}>
        {block.left}
      </Text>
      <Text {...getTextProps(block)} align="right">
        {block.right}
      </Text>
    </Row>
  );
}

/** iOS draws no dashes on a single edge, so a full border is clipped to its top. */
function DividerBlock() {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.dashes} />
    </View>
  );
}

function BarcodeBlock({block}) {
  return (
    <Column gap={4} style={useStyles().barcode}>
      <Barcode value={block.value} />
      <Text variant="caption" align="center">
        {block.value}
      </Text>
    </Column>
  );
}

const BLOCK_COMPONENTS = {
  text: TextBlock,
  row: RowBlock,
  divider: DividerBlock,
  barcode: BarcodeBlock,
};

function renderBlocks(blocks) {
  return blocks.map((block, index) => {
    const Block = BLOCK_COMPONENTS[block.type];
    return <Block key={index} block={block} />;
  });
}

const renderGroup = ({item}) => renderBlocks(item);

/** Draws a receipt's `blocks` on paper. `ref` is the view to capture as an image. */
export function ReceiptPreview({blocks, ref}) {
  const styles = useStyles();
  return (
    <View
      ref={ref}
      collapsable={false}
      testID="receipt"
      style={[styles.paper, styles.content]}>
      {renderBlocks(blocks)}
    </View>
  );
}

/** Scrolls by itself and draws only the visible `blocks`, so it cannot be captured. */
export function LongReceiptPreview({blocks}) {
  const {gutter} = useLayout();
  const groups = useMemo(() => splitIntoChunks(blocks, GROUP_SIZE), [blocks]);
  const styles = useStyles();
  return (
    <Column isFlexible style={{paddingHorizontal: gutter}}>
      <View testID="receipt" style={[styles.paper, styles.longPaper]}>
        <VirtualList
          data={groups}
          tabIndex={0}
          renderItem={renderGroup}
          contentContainerStyle={styles.longContent}
        />
      </View>
    </Column>
  );
}

const useStyles = createStyles(({colors}) => ({
  paper: {
    width: '100%',
    maxWidth: PAPER_WIDTH,
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  content: {gap: 2, ...PAPER_PADDING},
  longPaper: {flex: 1},
  longContent: PAPER_PADDING,
  left: {flex: 1},
  divider: {height: 1, marginVertical: 10, overflow: 'hidden'},
  dashes: {
    height: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  barcode: {marginTop: 12, marginHorizontal: 16},
}));
