import { isTimed } from '@local-bus-timetable/rules';
import { StyleSheet, View } from 'react-native';

import Card from '@/components/common/Card';
import Edge from '@/components/common/Edge';
import Icon from '@/components/common/Icon';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import { dayLabel, setsOutLabel, timeLeft, whenLabel } from '@/data/departureWords';
import { dotted, sentence, statusLabel } from '@/data/words';

import StatusBadge from './StatusBadge';
import Warnings from './Warnings';

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 54,
    paddingVertical: 5,
    paddingLeft: 14,
  },
  withEdge: { paddingLeft: 24, paddingRight: 8 },
  grow: { flex: 1 },
  // With large text there is no room beside these, and the time drops below them.
  words: { flexGrow: 1, flexBasis: 110, maxWidth: '100%' },
  when: { alignItems: 'flex-end', maxWidth: '100%' },
});

/** A list that is not whole gets no countdown, since a sooner bus may be missing from it. */
const When = ({ next, buses: { placesById, isWhole }, now }) => {
  const left = isWhole && timeLeft(next, now);
  const aside = dotted(dayLabel(next, { now }), setsOutLabel(next, placesById));
  return (
    <View style={styles.when}>
      <Text variant={isTimed(next) ? 'time' : 'strong'} tone={isWhole ? 'plain' : 'muted'}>
        {whenLabel(next, placesById, 'short')}
      </Text>
      {left && (
        <Text variant="strong" tone="accent">
          {left}
        </Text>
      )}
      {aside !== '' && (
        <Text variant="small" tone="muted">
          {aside}
        </Text>
      )}
    </View>
  );
};

/**
 * A search on Home, or a town on a board, with its `next` departure among the `buses`. `describe`
 * gives its { title, facts, warnings, footnote, hidesTime }, for the eye or with { spoken }. `flagged`
 * is a route whose status needs a badge. A town has a `city` and an `icon`, and a search a `button`.
 */
const AnswerRow = (props) => {
  const { describe, next, flagged, buses, now, city, icon, button, isFirst, isLast, ...touch } =
    props;
  const { title, facts, warnings = [], footnote, hidesTime } = describe({});
  const heard = describe({ spoken: true });
  const heardTime = next
    ? [
        dayLabel(next, { now }),
        whenLabel(next, buses.placesById),
        buses.isWhole && timeLeft(next, now, { spoken: true }),
        statusLabel(flagged || next.route),
      ]
    : [];

  return (
    <Card isFirst={isFirst} isLast={isLast} style={styles.card}>
      <Touchable
        label={sentence(
          heard.title,
          ...heardTime,
          heard.facts,
          ...(heard.warnings ?? []),
          heard.footnote
        )}
        style={[styles.row, city && styles.withEdge]}
        {...touch}>
        {city && <Edge city={city} />}
        <View style={styles.grow}>
          <Row spread>
            <View style={styles.words}>
              <Text variant={hidesTime ? 'title' : 'body'}>{title}</Text>
              <Row>
                {Boolean(facts) && (
                  <Text variant="small" tone="muted">
                    {facts}
                  </Text>
                )}
                {flagged && !hidesTime && <StatusBadge route={flagged} />}
              </Row>
              <Warnings texts={warnings} />
            </View>
            {next && !hidesTime && <When next={next} buses={buses} now={now} />}
          </Row>
          {Boolean(footnote) && (
            <Text variant="small" tone="caution">
              {footnote}
            </Text>
          )}
        </View>
        {icon && <Icon name={icon} size={20} color="onSurfaceVariant" />}
      </Touchable>
      {button}
    </Card>
  );
};

export default AnswerRow;
