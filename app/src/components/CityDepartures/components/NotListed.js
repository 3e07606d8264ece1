import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import { t } from '@/data/translate';
import { placeLabel } from '@/data/words';

const NotListed = ({ to, board, mayBeMisspelt }) => {
  const claim = board.isWhole ? (mayBeMisspelt ? 'spelling' : 'none') : 'noneSaved';
  return (
    <Card padded aria-live="polite">
      <Text role="heading" aria-level={2} variant="title">
        {t(`board.goingTo.notFound.${claim}`, { place: placeLabel(to) })}
      </Text>
    </Card>
  );
};

export default NotListed;
