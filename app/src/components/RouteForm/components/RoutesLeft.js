import Note from '@/components/common/Note';
import { t } from '@/data/translate';
import useRoutesLeft from '@/state/hooks/useRoutesLeft';

const RoutesLeft = () => {
  const count = useRoutesLeft();
  return (
    <Note caution={count === 0} icon="informationOutline">
      {count === 0 ? t('form.noneLeft') : t('form.routesLeft', { count })}
    </Note>
  );
};

export default RoutesLeft;
