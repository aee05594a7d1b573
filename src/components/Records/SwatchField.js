import {FieldFrame} from 'common/forms';
import {Icon} from 'common/Icon';
import {Row} from 'common/Stack';
import {Touchable} from 'common/Touchable';
import Check from 'lucide-react-native/icons/check';
import {StyleSheet} from 'react-native';
import {RADIUS} from 'theme';

/** One colour among `options` (`{value, label, color, tint}`). With `tint`, `color` is only the ring. */
export function SwatchField({options, value, onChange, ...frameProps}) {
  return (
    <FieldFrame {...frameProps}>
      <Row isWrapping role="radiogroup" aria-label={frameProps.label}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[
              styles.swatch,
              {
                backgroundColor: option.tint ?? option.color,
                borderColor: option.color,
              },
            ]}>
            {option.value === value && (
              <Icon
                icon={Check}
                color={option.tint ? option.color : 'textInverse'}
                strokeWidth={3}
              />
            )}
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
});
