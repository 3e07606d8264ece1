import UpdateButton from './UpdateButton';
import useVersions from './useVersions';
import Message from '../common/Message';

const UpdateRequired = () => {
  const { installed, latest } = useVersions();
  return (
    <Message
      icon="update"
      title="Update required"
      text={`Version ${installed} is too old to go on with. Update to ${latest}. Your saved buses and contributions will be kept.`}>
      <UpdateButton filled />
    </Message>
  );
};

export default UpdateRequired;
