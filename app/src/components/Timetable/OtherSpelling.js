import DidYouMean from './DidYouMean';

const isInHindi = (place) => /[\u0900-\u097f]/.test(place?.name ?? '');

/** Places are never merged, so a town entered in Hindi may have most of its buses in English. */
const OtherSpelling = ({ answer }) => (
  <DidYouMean
    answer={answer}
    doubtful={['from', 'to'].filter((side) => isInHindi(answer[side]))}
    title="There may be more under…"
    limit={1}
  />
);

export default OtherSpelling;
