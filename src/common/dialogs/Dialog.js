import {useLocalization} from 'localization';
import X from 'lucide-react-native/icons/x';
import {ScrollView, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, RADIUS, useLayout} from 'theme';
import {Button, IconButton} from '../Button';
import {Column, Row} from '../Stack';
import {Text} from '../Text';

const ANIMATION_MS = 140;
const LIST_HEIGHT = 640;

/**
 * A centred card, or a bottom sheet on a phone. `actions` are Button props,
 * and `notice` is an element that stays in view above them.
 * `hasList` gives a fixed height and no scrolling, for a virtualized child.
 * It is no native modal, so dialogs stack, and Share or a picker may open over one.
 */
export function Dialog({
  title,
  subtitle,
  actions = [],
  notice,
  width = 480,
  hasList,
  onClose,
  children,
}) {
  const {t} = useLocalization();
  const {isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const close = () => onClose();
  const buttons = actions.filter(Boolean);

  return (
    <Modal
      isVisible
      coverScreen={false}
      animationIn={isPhone ? 'slideInUp' : 'fadeIn'}
      animationInTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropOpacity={0.5}
      onBackdropPress={close}
      onBackButtonPress={close}
      style={
        isPhone
          ? [styles.sheetFrame, {marginTop: insets.top + 12}]
          : [
              styles.cardFrame,
              {paddingTop: insets.top, paddingBottom: insets.bottom},
            ]
      }>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.surface,
          isPhone
            ? [styles.sheet, {paddingBottom: insets.bottom}]
            : {maxWidth: width},
          hasList && styles.listSurface,
        ]}>
        <Row align="flex-start" style={styles.header}>
          <Column isFlexible style={styles.titles}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
          </Column>
          <IconButton
            icon={X}
            variant="link"
            label={t('common.close')}
            onPress={close}
          />
        </Row>
        {hasList ? (
          <Column isFlexible gap={12}>
            {children}
          </Column>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        )}
        {buttons.length > 0 && (
          <Column gap={12} style={styles.footer}>
            {notice}
            <Row isWrapping justify="flex-end">
              {buttons.map(button => (
                <Button
                  key={button.title}
                  style={isPhone ? styles.sheetButton : styles.button}
                  {...button}
                />
              ))}
            </Row>
          </Column>
        )}
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  cardFrame: {margin: 24, alignItems: 'center'},
  sheetFrame: {margin: 0, justifyContent: 'flex-end'},
  surface: {
    width: '100%',
    flexShrink: 1,
    borderRadius: RADIUS.large,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  sheet: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
  listSurface: {height: LIST_HEIGHT},
  header: {paddingLeft: 24, paddingRight: 12, paddingVertical: 12},
  titles: {paddingTop: 12},
  body: {gap: 16, paddingHorizontal: 24, paddingTop: 4, paddingBottom: 24},
  footer: {
    paddingHorizontal: 24,
    paddingVertical: 16,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  button: {minWidth: 112},
  sheetButton: {flexGrow: 1},
}));
