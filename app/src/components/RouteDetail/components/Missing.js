import LoadFailed from '../../common/LoadFailed';
import Message from '../../common/Message';

/** Why there is no route to show. */
const Missing = ({ isLoading, isGone, error, refresh }) => {
  if (isLoading) return <Message icon="bus" title="Looking for this bus…" />;
  if (isGone || !error) {
    return (
      <Message
        icon="bus"
        title="This bus is no longer listed"
        text="It was removed, or hidden after reports. Go back for other buses."
      />
    );
  }
  return <LoadFailed title="This bus is not saved" text={error.message} onRetry={refresh} />;
};

export default Missing;
