import { targetKey } from '@local-bus-timetable/rules';
import { ScrollView, StyleSheet } from 'react-native';

import { t } from '../../../data/translate';
import SuggestionRow from '../../Timetable/SuggestionRow';
import Card from '../../common/Card';
import Note from '../../common/Note';
import SectionTitle from '../../common/SectionTitle';
import Text from '../../common/Text';

const styles = StyleSheet.create({
  list: { marginBottom: 6 },
  hint: { marginHorizontal: 24, marginVertical: 12 },
});

const SuggestionList = ({ header, title, suggestions, noteFor, isOffline, whenEmpty, onPick }) => (
  <ScrollView keyboardShouldPersistTaps="handled" style={styles.list}>
    {header}
    {suggestions.length > 0 && title && <SectionTitle>{title}</SectionTitle>}
    {suggestions.length > 0 && (
      <Card>
        {suggestions.map((suggestion) => (
          <SuggestionRow
            key={targetKey(suggestion)}
            suggestion={suggestion}
            note={noteFor?.(suggestion)}
            onPress={() => onPick(suggestion)}
          />
        ))}
      </Card>
    )}
    {isOffline && <Note icon="cloudOffOutline">{t('picker.offline')}</Note>}
    {suggestions.length === 0 && !isOffline && whenEmpty && (
      <Text tone="muted" style={styles.hint}>
        {whenEmpty}
      </Text>
    )}
  </ScrollView>
);

export default SuggestionList;
