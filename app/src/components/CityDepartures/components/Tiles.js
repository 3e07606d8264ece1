import { useWindowDimensions, View } from 'react-native';

import Icon from '@/components/common/Icon';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { withCommas } from '@/data/translate';
import { placeName } from '@/data/words';
import { colorOfCity, GUTTER } from '@/styles/theme';
import themedStyles from '@/styles/themedStyles';

import TimeRemarks from './TimeRemarks';

const useStyles = themedStyles((colors) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginHorizontal: GUTTER,
    marginBottom: 4,
  },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: 12,
    borderLeftWidth: 5,
    backgroundColor: colors.surface,
  },
  wide: { flexBasis: '100%' },
  count: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));

export const Tiles = ({ children }) => <View style={useStyles().tiles}>{children}</View>;

/** A place, with its count of `buses` and a `time` from `describeTime`. Each is optional. */
export const Tile = ({ place, buses, time, ...props }) => {
  const styles = useStyles();
  const isTextLarge = useWindowDimensions().fontScale > 1.4;
  return (
    <Touchable
      style={[
        styles.tile,
        isTextLarge && styles.wide,
        { borderLeftColor: colorOfCity(place.city) },
      ]}
      {...props}>
      <Text variant="strong">{placeName(place)}</Text>
      <Row spread>
        {time && (
          <Text variant={time.isTimed ? 'title' : 'strong'} tone={time.tone}>
            {time.when}
          </Text>
        )}
        {buses && (
          <View style={styles.count}>
            <Icon name="bus" size={14} color="onSurfaceVariant" />
            <Text variant="badge" tone="muted">
              {withCommas(buses)}
            </Text>
          </View>
        )}
      </Row>
      {time && (
        <Row>
          <TimeRemarks {...time} />
        </Row>
      )}
    </Touchable>
  );
};
