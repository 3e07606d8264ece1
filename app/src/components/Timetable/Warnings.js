import Text from '@/components/common/Text';

/** A line for each of these `texts` that is given. */
const Warnings = ({ texts }) =>
  texts.filter(Boolean).map((text) => (
    <Text key={text} variant="strong" tone="caution">
      {text}
    </Text>
  ));

export default Warnings;
