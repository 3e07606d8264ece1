import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import Button from '@/components/common/Button';
import ButtonRow from '@/components/common/ButtonRow';
import Card from '@/components/common/Card';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import { t } from '@/data/translate';
import { dotted, placeLabel } from '@/data/words';
import { discardDraft } from '@/state/actions/contributions';
import useAction from '@/state/hooks/useAction';

/** A form that was left unsaved, or trips past a day's limit. A tap opens it again. */
const DraftRow = ({ draft }) => {
  const navigation = useNavigation();
  const discard = useAction(discardDraft);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { id, purpose, about, values } = draft;
  const { stops, times = stops[0].time, operatorName } = values;
  const title = [stops[0], stops.at(-1)]
    .map(({ place }) => (place ? placeLabel(place) : '…'))
    .join(' → ');
  const params = purpose === 'edit' || purpose === 'copy' ? { [purpose]: about } : { draft: id };
  return (
    <Card testID="draft">
      <ListRow
        title={title}
        titleVariant="title"
        description={dotted(t(`form.title.${purpose}`), times, operatorName)}
        right={<Icon name="chevronRight" color="onSurfaceVariant" />}
        onPress={() => navigation.navigate('RouteForm', params)}
      />
      <ButtonRow>
        <Button onPress={() => setIsDiscarding(true)}>{t('common.discard')}</Button>
      </ButtonRow>
      {isDiscarding && (
        <ConfirmDialog
          title={t('contributions.discardDraft')}
          text={title}
          confirmLabel={t('contributions.discardConfirm')}
          onConfirm={() => discard(draft)}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
};

export default DraftRow;
