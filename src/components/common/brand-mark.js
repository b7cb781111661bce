import { useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getBrandSvg } from '../../lib/brand.js';

export function BrandMark({ size }) {
  const idPrefix = useId().replace(/\W/g, '');
  return (
    <View aria-hidden>
      <SvgXml xml={getBrandSvg(idPrefix)} width={size} height={size} />
    </View>
  );
}
