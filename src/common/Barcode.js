import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {encodeBarcode} from 'services/barcodes';
import {useTheme} from 'theme';

/** Fills the width of its parent, which provides the white margin that scanners need. */
export function Barcode({value, height = 48}) {
  const {colors} = useTheme();
  const {bars, moduleCount} = useMemo(() => encodeBarcode(value), [value]);
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${moduleCount} 1`}
        preserveAspectRatio="none">
        <Path
          fill={colors.text}
          d={bars
            .map(({start, width}) => `M${start} 0h${width}v1h-${width}z`)
            .join('')}
        />
      </Svg>
    </View>
  );
}
