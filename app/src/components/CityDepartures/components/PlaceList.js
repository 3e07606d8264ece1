import LongList from '@/components/common/LongList';
import SectionTitle from '@/components/common/SectionTitle';

import PlaceRow from './PlaceRow';

/** Reached places under titles, from [{ title?, places }], and then a `footer`. */
const PlaceList = ({ sections, board, footer, onChoose, ...props }) => {
  const items = sections
    .filter(({ places }) => places.length > 0)
    .flatMap(({ title, places }) => [
      ...(title ? [{ type: 'title', key: title, title }] : []),
      ...places.map((place, index) => ({
        type: 'place',
        key: place.key,
        place,
        isFirst: index === 0,
        isLast: index === places.length - 1,
      })),
    ]);
  const renderers = {
    title: ({ title }) => <SectionTitle>{title}</SectionTitle>,
    place: ({ key, ...item }) => <PlaceRow {...item} board={board} onPress={onChoose} />,
    footer: () => footer,
  };
  return (
    <LongList
      data={footer ? [...items, { type: 'footer', key: 'footer' }] : items}
      renderItem={({ item }) => renderers[item.type](item)}
      {...props}
    />
  );
};

export default PlaceList;
