import { useOpenSearch } from '@/components/Timetable/useOpeners';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Row from '@/components/common/Row';
import { t } from '@/data/translate';
import { placeName } from '@/data/words';

/** Leads from an open group to the buses that pass through its town, and closes a long one. */
const GroupFooter = ({ item: { group, passing, canClose }, board, onClose }) => {
  const openSearch = useOpenSearch();
  const place = placeName(group.destination);
  return (
    <Card isFirst={false}>
      <Row spread>
        {passing > 0 && (
          <Button onPress={() => openSearch(board.searchTo(group.destination))}>
            {t('board.group.allTo', { count: passing + group.legs.length, place })}
          </Button>
        )}
        {canClose && (
          <Button label={t('board.group.closeOf', { place })} icon="chevronUp" onPress={onClose}>
            {t('board.group.close')}
          </Button>
        )}
      </Row>
    </Card>
  );
};

export default GroupFooter;
