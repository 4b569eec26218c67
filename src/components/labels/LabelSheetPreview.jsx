import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  countPositions,
  getLabelLayout,
  getLabelOffset,
  LABEL_LINE_HEIGHT,
} from '../../domain/printing/labels';
import { PAPER_SIZES } from '../../domain/printing/pages';
import { spacing, useTheme } from '../../theme';
import { Text } from '../Text';

// The share of a printed code's width that is not quiet zone, for a code of 21 modules.
const CODE_SHARE = 21 / 29;

/** `scale` is in points per millimetre. */
function LabelContent({ label, format, scale }) {
  const { colors } = useTheme();
  const { codeSize, nameSize, detailSize, nameLineCount } = getLabelLayout(format);
  const getTextProps = (size) => ({
    color: 'onPaper',
    allowFontScaling: false,
    style: { fontSize: size * scale, lineHeight: size * scale * LABEL_LINE_HEIGHT },
  });
  return (
    <>
      <View style={[styles.code, { width: codeSize * scale }]}>
        <QRCode value={label.code} size={codeSize * CODE_SHARE * scale} backgroundColor={colors.paper} />
      </View>
      <View style={[styles.texts, { paddingRight: 2 * scale }]}>
        <Text variant="strong" numberOfLines={nameLineCount} {...getTextProps(nameSize)}>
          {label.name}
        </Text>
        <Text numberOfLines={1} {...getTextProps(detailSize)}>
          {label.pack}
        </Text>
        <Text numberOfLines={1} {...getTextProps(detailSize)}>
          {label.code}
        </Text>
      </View>
    </>
  );
}

/** One `sheet` of `distributeLabels`, to scale. `description` is its text alternative. */
export function LabelSheetPreview({ sheet, format, description }) {
  const { colors, shadows } = useTheme();
  const [width, setWidth] = useState(0);
  const paperSize = PAPER_SIZES[format.paper];
  const scale = width / paperSize.width;

  function renderPosition(_, index) {
    const { left, top } = getLabelOffset(format, index);
    const frame = {
      left: left * scale,
      top: top * scale,
      width: format.width * scale,
      height: format.height * scale - 1,
      borderColor: colors.borderStrong,
    };
    return (
      <View key={index} aria-hidden style={[styles.position, frame, !sheet[index] && styles.unused]}>
        {sheet[index] ? <LabelContent label={sheet[index]} format={format} scale={scale} /> : null}
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[
        styles.paper,
        {
          aspectRatio: paperSize.width / paperSize.height,
          backgroundColor: colors.paper,
          boxShadow: shadows.card,
        },
      ]}
    >
      {width > 0 ? Array.from({ length: countPositions(format) }, renderPosition) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: spacing.sm },
  position: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: spacing.xs,
  },
  unused: { borderStyle: 'dashed', opacity: 0.6 },
  code: { alignItems: 'center' },
  texts: { flex: 1 },
});
