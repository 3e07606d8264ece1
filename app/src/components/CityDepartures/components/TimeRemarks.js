import Text from '../../common/Text';

/** The small words beside a time from `describeTime`. */
const TimeRemarks = ({ otherDay, warning }) => (
  <>
    {otherDay && (
      <Text variant="badge" tone="muted">
        {otherDay}
      </Text>
    )}
    {warning && (
      <Text variant="badge" tone="caution">
        {warning}
      </Text>
    )}
  </>
);

export default TimeRemarks;
