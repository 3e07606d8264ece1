import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Edge from '@/components/common/Edge';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { GUTTER } from '@/styles/theme';

const styles = StyleSheet.create({
  lines: { gap: 2, padding: GUTTER, paddingBottom: 8 },
  besideEdge: { paddingLeft: 2 * GUTTER },
  later: { paddingTop: 0 },
});

/** A `title` or a `text`, over its `details`. With a `bus`, it opens that. */
const CardLines = ({ title, text, details, badge, bus, isLater, ...props }) => {
  const navigation = useNavigation();
  const lines = (
    <View style={[styles.lines, isLater && styles.later, bus && styles.besideEdge]}>
      <Row spread>
        <Text variant={title && 'title'} selectable={!bus}>
          {title ?? text}
        </Text>
        {badge}
      </Row>
      {Boolean(details) && (
        <Text variant="small" tone="muted" selectable={!bus}>
          {details}
        </Text>
      )}
    </View>
  );
  if (!bus) return lines;
  return (
    <Touchable onPress={() => navigation.push('RouteDetail', { id: bus.route.id })} {...props}>
      <Edge city={bus.places.at(-1).city} />
      {lines}
    </Touchable>
  );
};

export default CardLines;
