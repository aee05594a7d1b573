import {Banner} from 'common/Badge';
import {Button, IconButton} from 'common/Button';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLocalization} from 'localization';
import X from 'lucide-react-native/icons/x';
import {createStyles, RADIUS, useLayout} from 'theme';

/** The frame of a list of products being entered: `toolbar`, the list, then `summary` beside the main `action`. */
export function LineEditor({toolbar, summary, action, error, children}) {
  const {formatError} = useLocalization();
  const {gutter} = useLayout();
  const styles = useStyles();
  return (
    <>
      <Column isFlexible gap={12} style={{paddingHorizontal: gutter}}>
        {toolbar}
        <Column isFlexible style={styles.list}>
          {children}
        </Column>
      </Column>
      <Column gap={12} style={[styles.footer, {paddingHorizontal: gutter}]}>
        {error && <Banner tone="danger" message={formatError(error)} />}
        <Row gap={16}>
          <Column isFlexible>
            <Text variant="caption" color="textSecondary">
              {summary.label}
            </Text>
            <Text variant="heading">{summary.value}</Text>
          </Column>
          {action && (
            <Button variant="primary" style={styles.action} {...action} />
          )}
        </Row>
      </Column>
    </>
  );
}

/** One product with its fields, which move below the name when they do not fit beside it. */
export function EditorLine({name, description, onRemove, children}) {
  const {t} = useLocalization();
  const styles = useStyles();
  return (
    <Row isWrapping justify="flex-end" style={styles.line}>
      <Column style={styles.name}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      <Row align="flex-start" style={styles.fields}>
        {children}
        {onRemove && (
          <IconButton
            icon={X}
            variant="link"
            label={t('productEntry.remove', {name})}
            onPress={onRemove}
          />
        )}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  list: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.medium,
    overflow: 'hidden',
  },
  footer: {paddingVertical: 12},
  action: {minWidth: 160, flexShrink: 1},
  line: {
    paddingVertical: 8,
    paddingLeft: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  fields: {maxWidth: '100%'},
  name: {flexGrow: 1, flexShrink: 1, flexBasis: 140},
}));
