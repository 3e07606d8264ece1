import { targetKey } from '@local-bus-timetable/rules';
import { ScrollView, StyleSheet } from 'react-native';

import SuggestionRow from '@/components/Timetable/SuggestionRow';
import Card from '@/components/common/Card';
import Note from '@/components/common/Note';
import SectionTitle from '@/components/common/SectionTitle';
import Text from '@/components/common/Text';
import { t } from '@/data/translate';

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
