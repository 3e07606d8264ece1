import { StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';

import Button from '@/components/common/Button';
import ButtonRow from '@/components/common/ButtonRow';
import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import { t } from '@/data/translate';
import { searchTitle } from '@/data/words';
import { dropPinOffer, pinSearch } from '@/state/actions/pins';
import { pinOffersState } from '@/state/atoms';
import useAction from '@/state/hooks/useAction';

const styles = StyleSheet.create({ question: { marginHorizontal: 14, marginTop: 12 } });

/** It waits for an answer, even after its search has dropped off the list. */
const PinOffer = () => {
  const [offer] = useRecoilValue(pinOffersState);
  const pin = useAction(pinSearch);
  const decline = useAction(dropPinOffer);
  if (!offer) return null;
  return (
    <Card key={offer.id}>
      <Text style={styles.question}>{t('home.pin.offer', { search: searchTitle(offer) })}</Text>
      <ButtonRow>
        <Button onPress={() => decline(offer)}>{t('home.pin.decline')}</Button>
        <Button icon="pinOutline" onPress={() => pin(offer)}>
          {t('home.pin.accept')}
        </Button>
      </ButtonRow>
    </Card>
  );
};

export default PinOffer;
