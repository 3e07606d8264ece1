import AnswerNotes from '@/components/Timetable/AnswerNotes';
import OtherSpellings from '@/components/Timetable/OtherSpellings';
import { t } from '@/data/translate';

const describePartial = ({ total, legs, isLoading }) => {
  if (!(legs.length < total)) return undefined;
  const counts = { shown: legs.length, count: total };
  return isLoading ? t('board.partial.loading', counts) : t('board.partial.saved', counts);
};

const BoardNotes = ({ answer }) => (
  <>
    <AnswerNotes answer={answer} partial={describePartial(answer)} />
    <OtherSpellings answer={answer} />
  </>
);

export default BoardNotes;
