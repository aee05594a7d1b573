import {getInitials} from 'common/Avatar';
import {Icon} from 'common/Icon';
import {Text} from 'common/Text';
import {useServiceQuery} from 'hooks/useService';
import {Image, StyleSheet, View} from 'react-native';
import {RADIUS, SWATCHES} from 'theme';
import {PRODUCT_ICONS} from './productIcons';

const TILE_ICON_SIZE = 42;
const LARGE_MIN_SIZE = 64;

function Photo({uri}) {
  return (
    <Image source={{uri}} resizeMode="cover" style={StyleSheet.absoluteFill} />
  );
}

function StoredPhoto({photoId}) {
  // A photo row is immutable, so commits need not reload it.
  const {data: uri} = useServiceQuery(
    'products',
    'getPhotoUri',
    {photoId},
    {staleTime: 'static'},
  );
  return uri ? <Photo uri={uri} /> : null;
}

function ImageContent({product, shade, size}) {
  // A product has no name, and so no initials, while its form is empty.
  const icon =
    PRODUCT_ICONS[
      product.name.trim() ? product.icon : product.icon ?? 'package'
    ];
  if (product.photoUri) {
    return <Photo uri={product.photoUri} />;
  }
  if (product.photoId) {
    return <StoredPhoto photoId={product.photoId} />;
  }
  if (icon) {
    return (
      <Icon
        icon={icon}
        color={shade}
        size={size ? Math.round(size / 2) : TILE_ICON_SIZE}
        strokeWidth={1.6}
      />
    );
  }
  return (
    <Text
      variant={size < LARGE_MIN_SIZE ? 'body' : 'title'}
      weight="SemiBold"
      style={{color: shade}}>
      {getInitials(product.name)}
    </Text>
  );
}

/**
 * The product's photo (`photoUri` before it is saved), icon or initials on the
 * tint of `color`, a category colour name. Without `size`, `style` gives its shape.
 */
export function ProductImage({product, color, size, style}) {
  const {shade} = SWATCHES[color] ?? SWATCHES.gray;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        tintStyles[color] ?? tintStyles.gray,
        // Clipping to round corners is slow to draw, and only a photo needs it.
        (product.photoUri || product.photoId) && styles.clipped,
        size ? [styles.rounded, {width: size, height: size}] : style,
      ]}>
      <ImageContent product={product} shade={shade} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
  clipped: {overflow: 'hidden'},
  rounded: {borderRadius: RADIUS.medium},
});

const tintStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(SWATCHES).map(([name, {tint}]) => [
      name,
      {backgroundColor: tint},
    ]),
  ),
);
