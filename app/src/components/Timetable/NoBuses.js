import { targetKey, asTarget, createSearch, isTyped } from '@local-bus-timetable/rules';
import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import DidYouMean from './DidYouMean';
import OfflineTag from './OfflineTag';
import OtherSpelling from './OtherSpelling';
import SuggestionRow from './SuggestionRow';
import { useOpenSearch } from './useOpeners';
import { formLink } from '../../links';
import { Refusal } from '../../state/utilities/network/errors';
import Button from '../common/Button';
import Card from '../common/Card';
import LoadFailed from '../common/LoadFailed';
import Message from '../common/Message';
import SectionTitle from '../common/SectionTitle';

/** Why a search or a board has no rows, and what to do next. Children are further ways on. */
const NoBuses = ({ answer, children }) => {
  const { search, choices, choicesFor, isWhole, isOffline, error, fetchedAt, refresh } = answer;
  const navigation = useNavigation();
  const openSearch = useOpenSearch('replace');
  const choose = (suggestion) => {
    const { from, to } = { ...search, [choicesFor]: asTarget(suggestion) };
    openSearch(createSearch(from, to), search);
  };
  const addRoute = () =>
    navigation.navigate(
      ...formLink({ from: answer.from ?? search.from, to: answer.to ?? search.to })
    );

  if (choices) {
    return (
      <ScrollView>
        <SectionTitle>Which {search[choicesFor].name}?</SectionTitle>
        <Card>
          {choices.map((choice) => (
            <SuggestionRow
              key={targetKey(choice)}
              suggestion={choice}
              onPress={() => choose(choice)}
            />
          ))}
        </Card>
      </ScrollView>
    );
  }
  if (!isWhole && !error) return <Message icon="bus" title="Looking for buses…" />;
  if (error instanceof Refusal) {
    return <Message icon="alertCircleOutline" title="Can't search for this" text={error.message} />;
  }

  const unknown = ['from', 'to'].filter(
    (side) => search[side] && isTyped(answer[side] ?? search[side])
  );
  const reason = unknown.some((side) => !search[side].state)
    ? 'None is listed under this spelling.'
    : 'Nobody has added one yet.';
  return (
    <ScrollView>
      {isWhole && isOffline && <OfflineTag fetchedAt={fetchedAt} />}
      <DidYouMean answer={answer} doubtful={unknown} />
      {unknown.length === 0 && <OtherSpelling answer={answer} />}
      {children}
      {isWhole ? (
        <Message
          icon="bus"
          title="No buses found"
          text={`${reason} If you know a bus, add it for the next rider.`}>
          <Button filled icon="plus" onPress={addRoute}>
            Add this route
          </Button>
        </Message>
      ) : (
        <LoadFailed
          title="Nothing is saved for this search"
          text={`There may well be buses. ${error.message}`}
          onRetry={refresh}>
          <Button onPress={addRoute}>Add this route</Button>
        </LoadFailed>
      )}
    </ScrollView>
  );
};

export default NoBuses;
