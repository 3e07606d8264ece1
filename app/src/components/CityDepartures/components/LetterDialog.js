import { Choice, ChoiceGrid } from '@/components/common/ChoiceGrid';
import Dialog from '@/components/common/Dialog';
import { t } from '@/data/translate';

/** The first group under each letter. */
const lettersOf = (groups) =>
  groups.filter(({ letter }, index) => letter !== groups[index - 1]?.letter);

/** The letters of the board's longer part, towns or stops in the city, and the other part's title. */
const LetterDialog = ({ parts, onJump, onDismiss }) => {
  const most = Math.max(...parts.map(({ groups }) => groups.length));
  const lettered = parts.find(({ groups }) => groups.length === most);
  const choice = (key, words, isLetter) => (
    <Choice
      key={key}
      isLetter={isLetter}
      onPress={() => {
        onDismiss();
        onJump(key);
      }}>
      {words}
    </Choice>
  );
  return (
    <Dialog title={t('board.jump.title')} onDismiss={onDismiss}>
      {parts.map((part) => (
        <ChoiceGrid key={part.key}>
          {part === lettered
            ? lettersOf(part.groups).map(({ key, letter }) => choice(key, letter, true))
            : choice(part.key, part.title)}
        </ChoiceGrid>
      ))}
    </Dialog>
  );
};

export default LetterDialog;
