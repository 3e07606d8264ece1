import Text from '@/components/common/Text';

/** The small words beside a time from `describeTime`. */
const TimeRemarks = ({ otherDay, laterStand, warning }) => (
  <>
    {[otherDay, laterStand].filter(Boolean).map((words) => (
      <Text key={words} variant="badge" tone="muted">
        {words}
      </Text>
    ))}
    {warning && (
      <Text variant="badge" tone="caution">
        {warning}
      </Text>
    )}
  </>
);

export default TimeRemarks;
