import {Card} from 'common/Card';
import {Column, Row} from 'common/Stack';
import {Text} from 'common/Text';
import {useLayout} from 'theme';
import {StatusBadge} from './StatusBadge';

/** The top of a detail pane: one large figure with its `status`, above `children`. */
export function FigureCard({label, figure, status, children}) {
  const {isPhone} = useLayout();
  return (
    <Card>
      <Column>
        <Row justify="space-between">
          <Text color="textSecondary">{label}</Text>
          <StatusBadge status={status} />
        </Row>
        <Text variant={isPhone ? 'title' : 'display'}>{figure}</Text>
      </Column>
      {children}
    </Card>
  );
}
