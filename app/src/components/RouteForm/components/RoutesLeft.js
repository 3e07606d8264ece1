import { t } from '../../../data/translate';
import useRoutesLeft from '../../../state/hooks/useRoutesLeft';
import Note from '../../common/Note';

const RoutesLeft = () => {
  const count = useRoutesLeft();
  return (
    <Note caution={count === 0} icon="informationOutline">
      {count === 0 ? t('form.noneLeft') : t('form.routesLeft', { count })}
    </Note>
  );
};

export default RoutesLeft;
