import {useLocalization} from 'localization';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {ScrollView, View} from 'react-native';
import {createStyles, useLayout} from 'theme';
import {IconButton} from './Button';
import {Column, Row} from './Stack';
import {Text} from './Text';

export function Screen({style, children}) {
  return <View style={[useStyles().screen, style]}>{children}</View>;
}

/** `children` are the actions on the right. `onBack` adds the back button. */
export function ScreenHeader({title, subtitle, onBack, children}) {
  const {t} = useLocalization();
  const {gutter, isPhone} = useLayout();
  const styles = useStyles();
  return (
    <Row gap={12} style={[styles.header, {paddingHorizontal: gutter}]}>
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={() => onBack()}
        />
      )}
      <Column isFlexible>
        <Text
          variant={isPhone && onBack ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row>{children}</Row>
    </Row>
  );
}

/** The scrolling area under a header, usually a column of cards. */
export function ScreenBody({maxWidth, children}) {
  const {gutter} = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={[
        useStyles().body,
        {paddingHorizontal: gutter, paddingBottom: gutter, maxWidth},
      ]}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {minHeight: 84, paddingTop: 20, paddingBottom: 16},
  body: {flexGrow: 1, gap: 16},
}));
