import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet} from 'react-native';
import {RADIUS, useTheme} from 'theme';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';

const TONES = {
  neutral: {color: 'textSecondary', tint: 'background', icon: Info},
  info: {color: 'info', tint: 'infoTint', icon: Info},
  success: {color: 'success', tint: 'successTint', icon: CircleCheck},
  warning: {color: 'warning', tint: 'warningTint', icon: TriangleAlert},
  danger: {color: 'danger', tint: 'dangerTint', icon: CircleAlert},
};

/** A status pill. */
export function Badge({label, icon, tone = 'neutral', style}) {
  const {colors} = useTheme();
  const {color, tint} = TONES[tone];
  return (
    <Row gap={4} style={[styles.badge, {backgroundColor: colors[tint]}, style]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="caption" weight="Medium" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

/** A message in the flow of a screen or form, with an optional `action` element. */
export function Banner({message, tone = 'info', action, style}) {
  const {colors} = useTheme();
  const {color, tint, icon} = TONES[tone];
  return (
    <Row
      gap={12}
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: colors[tint]}, style]}>
      <Icon icon={icon} color={color} />
      <Column isFlexible>
        <Text color={color}>{message}</Text>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADIUS.round},
  banner: {padding: 12, borderRadius: RADIUS.medium},
});
